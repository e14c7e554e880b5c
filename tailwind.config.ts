import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { fontFamilies } from './constants/fonts';
import { palettes, type Palette } from './constants/palette';

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour]));

const spacingSteps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 10, 11, 12, 14, 16, 20, 24, 32, 48];

// NativeWind compiles this file once for each platform.
const platform = (process.env.NATIVEWIND_OS ?? 'web') as keyof typeof fontFamilies;
const fonts = fontFamilies[platform];

// Size and line height.
const typeScale = {
  figure: ['1.375rem', '1.75rem'],
  title: ['1.25rem', '1.625rem'],
  'capped-title': ['26px', '34px'],
  subtitle: ['1.0625rem', '1.4375rem'],
  body: ['0.9375rem', '1.3125rem'],
  caption: ['0.8125rem', '1.125rem'],
  pill: ['0.75rem', '1rem'],
  tab: ['11px', '14px'],
} as const;

const typeClasses = Object.entries(typeScale).flatMap(([name, [fontSize, lineHeight]]) => {
  const type = { fontSize, lineHeight, minWidth: '0' };
  return [
    [`.type-${name}`, { ...type, fontFamily: fonts.regular }],
    [`.type-${name}-strong`, { ...type, fontFamily: fonts.strong, ...(platform === 'web' && { fontWeight: '600' }) }],
  ];
});

const glyphBox = (side: number, glyph: number): Record<string, string> => ({
  width: `${side}px`,
  height: `${side}px`,
  lineHeight: `${side}px`,
  fontSize: `${glyph}px`,
  fontFamily: fonts.icons,
  textAlign: 'center',
  flexShrink: '0',
  userSelect: 'none',
});

const tile = (side: number, glyph: number, radius: number): Record<string, string> => ({
  ...glyphBox(side, glyph),
  borderRadius: `${radius}px`,
  overflow: 'hidden',
});

export default {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type file is empty
  presets: [require('nativewind/preset')],
  // These would need Reanimated, which is left out of the bundles.
  corePlugins: {
    animation: false,
    transitionProperty: false,
    transitionDuration: false,
    transitionDelay: false,
    transitionTimingFunction: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    // Text is in rem and space in px, so a browser's text size acts as a phone's does.
    spacing: Object.fromEntries(spacingSteps.map((step) => [step, `${step * 4}px`])),
    borderRadius: { pill: '8px', tile: '10px', button: '12px', card: '16px', bar: '22px', full: '9999px' },
    extend: { maxWidth: { page: '640px' } },
  },
  plugins: [
    // One class each, since NativeWind's work on a phone grows with the classes of every view.
    plugin(({ addComponents }) =>
      addComponents({
        ...Object.fromEntries(typeClasses),
        '.icon-small': glyphBox(14, 14),
        '.icon-medium': glyphBox(18, 18),
        '.icon-large': glyphBox(22, 22),
        '.tile-small': tile(28, 14, 8),
        '.tile-row': tile(38, 18, 10),
        '.tile-round': tile(44, 18, 22),
        '.tile-hero': tile(56, 22, 28),
      }),
    ),
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
