import { numberedKinds, numberingWords, streetKinds } from '@/constants/streetWords';
import { piecesOf, placesOf } from './places';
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

/** Where one place names one of these streets, by whole words. */
function namedSpan(place: string, keys: string[]): [start: number, end: number] | null {
  const words = wordsOf(place);
  for (const [index, first] of words.entries()) {
    let run = '';
    for (const last of words.slice(index)) {
      run += spelledOut(last.plain);
      if (run !== '' && keys.includes(run)) return [first.start, last.end];
      if (!keys.some((key) => key.startsWith(run))) break;
    }
  }
  return null;
}

export type OwnPlace = { place: string; name: string };

/** The places in an area that name one of her streets, with that name as the town wrote it. */
export function ownPlaces(area: string, streets: string[]): OwnPlace[] {
  if (streets.length === 0) return [];
  const keys = streets.map(streetKey);
  return placesOf(area).flatMap((place) => {
    const span = namedSpan(place, keys);
    return span ? { place, name: place.slice(...span) } : [];
  });
}

export const namesOwnStreet = (area: string, streets: string[]): boolean => ownPlaces(area, streets).length > 0;

/** The area exactly as written, cut so that every second part is the name of one of her streets. */
export function splitAtOwnStreets(area: string, streets: string[]): string[] {
  const keys = streets.map(streetKey);
  const cuts = [0];
  let offset = 0;
  for (const piece of piecesOf(area)) {
    const span = namedSpan(piece, keys);
    if (span) cuts.push(offset + span[0], offset + span[1]);
    offset += piece.length;
  }
  return cuts.map((cut, index) => area.slice(cut, cuts[index + 1]));
}
