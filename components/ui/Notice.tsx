import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Caption } from './Caption';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';
import type { Tone } from './tones';

type Props = PropsWithChildren<{ icon: IconName; tone?: Tone; title: string; help?: string }>;

/** Stands in the place of a page's content: what is the matter, and what to do next. */
export const Notice = ({ icon, tone = 'muted', title, help, children }: Props): ReactElement => (
  <View className="items-center gap-3 px-2 py-12">
    <Tile icon={icon} fill={tone} shape="hero" />
    <View className="max-w-full gap-1">
      <Text heading={2} size="subtitle" className="text-center">
        {title}
      </Text>
      <Caption text={help} className="text-center" />
    </View>
    {children && <View className="min-w-48 max-w-full gap-2">{children}</View>}
  </View>
);
