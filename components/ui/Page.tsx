import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts } from '@/constants/texts/common';
import { Button } from './Button';
import { Contained } from './Contained';
import { Text } from './Text';

export type PageProps = PropsWithChildren<{
  title: string;
  overline?: string;
  leading?: ReactNode;
  /** Adds a button, since not everyone can pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}>;

export function Page({ title, overline, leading, onRefresh, children }: PageProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className="border-b border-line">
        <View className="min-h-[72px] w-full max-w-page flex-row items-center gap-3 self-center px-4 py-3">
          {leading}
          <View className="flex-1">
            {!!overline && (
              <Text size="caption" colour="muted" maxFontSizeMultiplier={1.5}>
                {overline}
              </Text>
            )}
            <Text heading={1} size="title" maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          </View>
          {onRefresh && <Button look="round" icon="refresh-cw" label={commonTexts.refresh} onPress={onRefresh} />}
        </View>
      </View>
      <Contained>{children}</Contained>
    </View>
  );
}
