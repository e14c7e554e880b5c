import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fonts } from '@/lib/device/fonts';
import { textColours, type TextColour } from './tones';

const sizes = {
  figure: 'text-figure',
  title: 'text-title',
  cappedTitle: 'text-capped-title',
  subtitle: 'text-subtitle',
  body: 'text-body',
  caption: 'text-caption',
  pill: 'text-pill',
  tab: 'text-tab',
};

type Props = Omit<TextProps, 'style'> & {
  size?: keyof typeof sizes;
  colour?: TextColour;
  strong?: boolean;
  heading?: 1 | 2 | 3;
};

export function Text({
  size = 'body',
  colour = 'ink',
  strong,
  heading,
  className = '',
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      className={`min-w-0 ${sizes[size]} ${textColours[colour]} ${className}`}
      style={strong || heading ? fonts.strong : fonts.regular}
    />
  );
}
