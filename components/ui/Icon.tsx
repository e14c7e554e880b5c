import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { textColours, type TextColour } from './tones';

export type IconName = keyof typeof glyphs;

const sizes = { small: 'icon-small', medium: 'icon-medium', large: 'icon-large' };

type Props = { name: IconName; size?: keyof typeof sizes; colour?: TextColour };

/** Hidden from screen readers: the label of its card or button says what it means. */
export const Glyph = ({ name, className }: { name: IconName; className: string }): ReactElement => (
  <Text aria-hidden allowFontScaling={false} className={className}>
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

export const Icon = ({ name, size = 'medium', colour = 'ink' }: Props): ReactElement => (
  <Glyph name={name} className={`${sizes[size]} ${textColours[colour]}`} />
);
