import { alertTexts } from '@/constants/texts/alerts';
import { ownPlaces, type OwnPlace } from '../streets/matching';
import { placesOf } from '../streets/places';

// About one line of a card.
const LINE = 44;
// What is left of that line beside "and 6 more places".
const LEAD = 27;

const clipped = (text: string): string =>
  text.length <= LINE ? text : `${Array.from(text).slice(0, LINE).join('').replace(/ \S*$/, '')}…`;

/** The place with its house numbers, unless it is a sentence in which her street would be lost. */
const ownLabel = ({ place, name }: OwnPlace): string => (place.length <= LEAD + 5 ? place : name);

function shortList(own: OwnPlace[], others: string[]): string {
  const places = [...own.map(ownLabel), ...others];
  const whole = places.join(', ');
  if (whole.length <= LINE || places.length === 1) return clipped(whole);
  const fitting = places.slice(0, LEAD).filter((_, index) => places.slice(0, index + 1).join(', ').length <= LEAD);
  const count = Math.max(1, Math.min(fitting.length, own.length || Infinity));
  return alertTexts.andMorePlaces(clipped(places.slice(0, count).join(', ')), places.length - count);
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
  const short = shortList(own, others);
  // A name that was taken out of a sentence must not pass for the whole area.
  const isPart = own.some((one) => ownLabel(one) !== one.place) && own.length + others.length === 1;
  return {
    short: isPart ? alertTexts.among(short) : short,
    whole: [...own.map(({ place }) => place), ...others].join(', '),
    isOwn: own.length > 0,
  };
}
