import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { fillOf, type Fill } from './tones';

const shapes = {
  small: { box: 'h-[28px] w-[28px] rounded-pill', icon: 'small' },
  row: { box: 'h-[38px] w-[38px] rounded-tile', icon: 'medium' },
  round: { box: 'h-11 w-11 rounded-full', icon: 'medium' },
  hero: { box: 'h-14 w-14 rounded-full', icon: 'large' },
} as const;

export function Tile({
  icon,
  fill,
  shape = 'row',
}: {
  icon: IconName;
  fill: Fill;
  shape?: keyof typeof shapes;
}): ReactElement {
  const { background, colour } = fillOf(fill);
  return (
    <View className={`items-center justify-center ${shapes[shape].box} ${background}`}>
      <Icon name={icon} size={shapes[shape].icon} colour={colour} />
    </View>
  );
}
