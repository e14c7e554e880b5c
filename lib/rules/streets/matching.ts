import { numberedKinds, numberingWords, streetKinds } from '@/constants/streetWords';
import { placesOf } from './places';
import { spelledOut, wordsOf } from './words';

const isNumber = (word = ''): boolean => /\d/.test(word) && !/^\d+(st|nd|rd|th)$/.test(word);

const isKind = (word: string): boolean => Object.hasOwn(streetKinds, spelledOut(word));

/** Takes house numbers, flats and postcodes off both ends. */
function withoutNumbering(words: string[]): string[] {
  const isNumbering = (word: string, index: number): boolean => {
    const before = words[index - 1];
    if (isNumber(word)) return !numberedKinds.includes(before ?? '');
    if (word.length === 1 && isNumber(before)) return true;
    // "Flat Lane" is a name.
    return numberingWords.includes(word) && !isKind(words[index + 1] ?? '');
  };
  const isName = words.map((word, index) => !isNumbering(word, index));
  // A road can be known by its number alone, as "A38" is.
  if (!isName.includes(true)) return words.filter((word) => /^[a-z]\d+$/.test(word)).slice(0, 1);
  return words.slice(isName.indexOf(true), isName.lastIndexOf(true) + 1);
}

/**
 * What is looked for in an area: the name's words, spelled out and run together, so that
 * "Mill Brook" finds "Millbrook". Empty when the text names nothing, as "12" or "Street" do.
 */
export function streetKey(typed: string): string {
  const words = withoutNumbering(wordsOf(typed.replace(/\([^()]*\)/g, ' ')).map(({ plain }) => plain));
  const withoutThe = words[0] === 'the' ? words.slice(1) : words;
  const isBareKind = (name: string[]): boolean => name.length === 1 && name.every(isKind);
  if (isBareKind(words)) return '';
  // "The Avenue" needs its first word.
  return (isBareKind(withoutThe) ? words : withoutThe).map(spelledOut).join('');
}

/** The part of one place that names one of these streets, by whole words. */
function namedPart(place: string, keys: string[]): string | null {
  const words = wordsOf(place);
  for (const [index, first] of words.entries()) {
    let run = '';
    for (let last = index; last < words.length; last += 1) {
      run += spelledOut(words[last]?.plain ?? '');
      if (keys.includes(run)) return place.slice(first.start, words[last]?.end);
      if (!keys.some((key) => key.startsWith(run))) break;
    }
  }
  return null;
}

export type OwnPlace = { place: string; name: string };

/** The places in an area that name one of her streets, with that name as the town wrote it. */
export function ownPlaces(area: string, streets: string[]): OwnPlace[] {
  if (streets.length === 0) return [];
  const keys = streets.map(streetKey).filter(Boolean);
  return placesOf(area).flatMap((place) => {
    const name = namedPart(place, keys);
    return name === null ? [] : { place, name };
  });
}

export const namesOwnStreet = (area: string, streets: string[]): boolean => ownPlaces(area, streets).length > 0;
