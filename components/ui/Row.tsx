import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useLayout';
import { spoken } from '@/lib/rules/phrases';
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
  captionLines?: number;
  /** The latest word on it, clipped. */
  note?: ReactNode;
  pills?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** What a screen reader says, where that is more than the title and caption. */
  label?: string;
};

export function Row({
  leading,
  title,
  titleLines,
  caption,
  captionLines,
  note,
  pills,
  trailing,
  label,
  ...action
}: Props): ReactElement {
  const hasRoom = !useIsLargeText();
  return (
    <Touch {...action} label={label ?? spoken(title, caption)} className="card-row">
      {hasRoom && leading}
      <View className="flex-1 gap-0.5">
        {pills && <Pills>{pills}</Pills>}
        <Text strong numberOfLines={titleLines}>
          {title}
        </Text>
        {!!caption && (
          <Text size="caption" colour="muted" numberOfLines={captionLines}>
            {caption}
          </Text>
        )}
        {!!note && (
          <Text size="caption" numberOfLines={hasRoom ? 2 : 5}>
            {note}
          </Text>
        )}
      </View>
      {(hasRoom && trailing) || <Icon name="chevron-right" colour="muted" />}
    </Touch>
  );
}
