import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useLayout';
import { Caption } from './Caption';
import type { IconName } from './Icon';
import { LinkedText } from './LinkedText';
import { Text } from './Text';
import { Tile } from './Tile';
import type { Tone } from './tones';

type Props = {
  icon: IconName;
  tone?: Tone;
  name?: string;
  /** An element holds nested texts. */
  text: string | ReactElement;
  /** For the town's own words, whose numbers and addresses can be tapped. */
  isLinked?: boolean;
};

/** A row that only says something. */
export function Fact({ icon, tone = 'muted', name, text, isLinked }: Props): ReactElement {
  return (
    <View accessible={!isLinked} className="card-row">
      {!useIsLargeText() && <Tile icon={icon} fill={tone} />}
      <View className="flex-1">
        <Caption text={name} />
        {isLinked && typeof text === 'string' ? <LinkedText text={text} /> : <Text selectable>{text}</Text>}
      </View>
    </View>
  );
}
