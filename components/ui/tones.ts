// Written out in full, because Tailwind finds classes by reading the source.
export const textColours = {
  ink: 'text-ink',
  muted: 'text-muted',
  onSolid: 'text-on-solid',
  brand: 'text-brand',
  critical: 'text-critical',
  warning: 'text-warning',
  info: 'text-info',
  good: 'text-good',
  festive: 'text-festive',
};

export const washes = {
  muted: 'bg-field',
  brand: 'bg-brand-wash',
  critical: 'bg-critical-wash',
  warning: 'bg-warning-wash',
  info: 'bg-info-wash',
  good: 'bg-good-wash',
  festive: 'bg-festive-wash',
};

export type TextColour = keyof typeof textColours;
export type Tone = keyof typeof washes;

/** A tone on its wash, or one of the two fills that stand out on a critical card. */
export type Fill = Tone | 'alarm' | 'onAlarm';

export function fillOf(fill: Fill): { background: string; colour: TextColour } {
  if (fill === 'alarm') return { background: 'bg-critical', colour: 'onSolid' };
  if (fill === 'onAlarm') return { background: 'bg-card', colour: 'critical' };
  return { background: washes[fill], colour: fill };
}
