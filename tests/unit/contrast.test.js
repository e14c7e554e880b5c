import { hex as contrast } from 'wcag-contrast';
import { fillOf, textColours, washes } from '@/components/ui/tones';
import { palettes } from '@/constants/palette';

const { onSolid, ...onSurfaces } = textColours;
const pairs = [
  ...Object.values(onSurfaces).flatMap((text) => ['bg-page', 'bg-card', 'bg-field'].map((ground) => [text, ground])),
  ...Object.values(washes).map((wash) => [textColours.ink, wash]),
  ...[...Object.keys(washes), 'alarm', 'onAlarm']
    .map(fillOf)
    .map((fill) => [textColours[fill.colour], fill.background]),
  [onSolid, 'bg-brand'],
];

test.each(Object.entries(palettes))(
  '%s: every text colour has 4.5:1 on every ground it is set on',
  (_name, palette) => {
    const colourOf = (className) => palette[className.replace(/^(text|bg)-/, '')];
    expect(pairs.filter((pair) => !(contrast(...pair.map(colourOf)) >= 4.5))).toEqual([]);
  },
);
