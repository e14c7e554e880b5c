import { alertTexts } from '@/constants/texts/alerts';
import { ownPlaces, type OwnPlace } from '../streets/matching';
import { placesOf } from '../streets/places';

// About one line of a card.
const LINE = 44;
// What is left of that line beside "and 6 more places".
const LEAD = 27;

const clipped = (text: string, longest: number): string =>
  text.length <= longest ? text : `${Array.from(text).slice(0, longest).join('').replace(/ \S*$/, '')}…`;

/** The place as written, with her street in front where clipping would lose it. */
const ownLabel = ({ place, name }: OwnPlace): string =>
  place.startsWith(name) || place.indexOf(name) + name.length <= LEAD ? place : `${name}: ${place}`;

function shortList(own: OwnPlace[], others: string[]): string {
  const places = [...own.map(ownLabel), ...others];
  const whole = places.join(', ');
  if (whole.length <= LINE || places.length === 1) return clipped(whole, LINE);
  const fitting = places.slice(0, LEAD).filter((_, index) => places.slice(0, index + 1).join(', ').length <= LEAD);
  const count = Math.max(1, Math.min(fitting.length, own.length || Infinity));
  // Her own street is never cut short.
  const longest = Math.max(LEAD, (own[0]?.name.length ?? 0) + ': '.length);
  const lead = clipped(places.slice(0, count).join(', '), longest);
  return alertTexts.andMorePlaces(lead, places.length - count);
}

export type AreaLabels = {
  /** For a row: her streets first, and no more than a line. */
  short: string;
  /** On one line, her streets first. */
  whole: string;
  isOwn: boolean;
};

export function areaLabels(area: string, streets: string[]): AreaLabels {
  const own = streets.length > 0 ? ownPlaces(area, streets) : [];
  const others = placesOf(area).filter((place) => !own.some((one) => one.place === place));
  return {
    short: shortList(own, others),
    whole: [...own.map(({ place }) => place), ...others].join(', '),
    isOwn: own.length > 0,
  };
}
