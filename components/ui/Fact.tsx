import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useLayout';
import { Caption } from './Caption';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';
import type { Tone } from './tones';

type Props = { icon: IconName; tone?: Tone; name?: string; text: string };

/** A row that only says something. */
export function Fact({ icon, tone = 'muted', name, text }: Props): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 p-3.5">
      {!useIsLargeText() && <Tile icon={icon} fill={tone} />}
      <View className="flex-1">
        <Caption text={name} />
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}
