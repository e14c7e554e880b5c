import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useLayout';
import { spoken } from '@/lib/rules/phrases';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Pills } from './Pill';
import { Text } from './Text';
import { Touch, type Action } from './Touch';

type Props = Action & {
  leading: ReactNode;
  title: string;
  /** Only for a title that is the start of a longer text. */
  titleLines?: number;
  caption?: string;
  pills?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** What a screen reader says, where that is more than the title and caption. */
  label?: string;
};

export function Row({ leading, title, titleLines, caption, pills, trailing, label, ...action }: Props): ReactElement {
  const hasRoom = !useIsLargeText();
  return (
    <Touch {...action} label={label ?? spoken(title, caption)} className="flex-row items-center gap-3 p-3.5">
      {hasRoom && leading}
      <View className="flex-1 gap-0.5">
        {pills && <Pills>{pills}</Pills>}
        <Text strong numberOfLines={titleLines}>
          {title}
        </Text>
        <Caption text={caption} />
      </View>
      {(hasRoom && trailing) || <Icon name="chevron-right" colour="muted" />}
    </Touch>
  );
}
