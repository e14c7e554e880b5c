import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { textColours, type TextColour } from './tones';

// Regular and strong, written out in full because Tailwind finds classes by reading the source.
const sizes = {
  figure: ['type-figure', 'type-figure-strong'],
  title: ['type-title', 'type-title-strong'],
  cappedTitle: ['type-capped-title', 'type-capped-title-strong'],
  subtitle: ['type-subtitle', 'type-subtitle-strong'],
  body: ['type-body', 'type-body-strong'],
  caption: ['type-caption', 'type-caption-strong'],
  pill: ['type-pill', 'type-pill-strong'],
  tab: ['type-tab', 'type-tab-strong'],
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
      className={`${sizes[size][strong || heading ? 1 : 0]} ${textColours[colour]} ${className}`}
    />
  );
}
