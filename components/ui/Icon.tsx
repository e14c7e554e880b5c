import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { fonts } from '@/lib/device/fonts';
import { textColours, type TextColour } from './tones';

export type IconName = keyof typeof glyphs;

const sizes = {
  small: 'h-[14px] w-[14px] text-[14px] leading-[14px]',
  medium: 'h-[18px] w-[18px] text-[18px] leading-[18px]',
  large: 'h-[22px] w-[22px] text-[22px] leading-[22px]',
};

type Props = { name: IconName; size?: keyof typeof sizes; colour?: TextColour };

/** Hidden from screen readers: the label of its card or button says what it means. */
export function Icon({ name, size = 'medium', colour = 'ink' }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`shrink-0 select-none ${sizes[size]} ${textColours[colour]}`}
      style={fonts.icons}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
