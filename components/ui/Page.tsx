import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts } from '@/constants/texts/common';
import { useIsLargeText } from '@/hooks/useLayout';
import { Button } from './Button';
import { Caption } from './Caption';
import { Contained } from './Contained';
import { Text } from './Text';

export type PageProps = PropsWithChildren<{
  title: string;
  overline?: string;
  leading?: ReactNode;
  /** Round buttons at the end of the header. */
  actions?: ReactNode;
  /** Adds a button, since not everyone can pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}>;

export function Page({ title, overline, leading, actions, onRefresh, children }: PageProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  // The header does not scroll, so its title stops growing before it breaks words or crowds out the page.
  const isCapped = useIsLargeText();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className="border-b border-line">
        <View className="min-h-[72px] w-full max-w-page flex-row items-center gap-3 self-center px-4 py-3">
          {leading}
          <View className="flex-1">
            <Caption text={overline} />
            <Text heading={1} size={isCapped ? 'cappedTitle' : 'title'} allowFontScaling={!isCapped}>
              {title}
            </Text>
          </View>
          {actions}
          {onRefresh && <Button look="round" icon="refresh-cw" label={commonTexts.refresh} onPress={onRefresh} />}
        </View>
      </View>
      <Contained>{children}</Contained>
    </View>
  );
}
