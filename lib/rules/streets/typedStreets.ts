import * as v from 'valibot';
import { streetKinds } from '@/constants/streetWords';
import { streetTexts } from '@/constants/texts/streets';
import { characterCount, trimmed, typedText } from '../typedText';
import { streetKey } from './matching';
import { placesOf } from './places';

export const MOST_STREETS = 10;
const LONGEST_NAME = 80;

// "Mill Lane and Weir St" are two streets, and "Hare and Hounds Lane" is one.
const KIND_THEN_AND = new RegExp(`(\\S (?:${Object.entries(streetKinds).flat(2).join('|')})\\.?) ?(?: and |&|/)`, 'gi');

const namesIn = (typed: string): string[] =>
  placesOf(typed.replace(KIND_THEN_AND, '$1,'))
    .map(trimmed)
    .filter((name) => streetKey(name) !== '');

/** The names in what she typed or pasted that are not on her list yet, however they are spelled. */
export function newStreets(typed: string, listed: string[]): string[] {
  const keys = new Set(listed.map(streetKey));
  return namesIn(typed).filter((name) => !keys.has(streetKey(name)) && keys.add(streetKey(name)));
}

function problemOf(typed: string, listed: string[]): string | null {
  const names = newStreets(typed, listed);
  const total = listed.length + names.length;
  if (names.length === 0) return namesIn(typed).length === 0 ? streetTexts.noName : streetTexts.alreadyListed;
  if (names.some((name) => characterCount(name) > LONGEST_NAME)) return streetTexts.tooLong(LONGEST_NAME);
  return total > MOST_STREETS ? streetTexts.tooMany(MOST_STREETS, total) : null;
}

export const streetsFormSchema = (listed: string[]): v.GenericSchema<unknown, { typed: string }> =>
  v.object({
    typed: v.pipe(
      typedText(0, MOST_STREETS * LONGEST_NAME),
      v.rawCheck(({ dataset, addIssue }) => {
        const message = !dataset.issues && problemOf(String(dataset.value), listed);
        if (message) addIssue({ message });
      }),
    ),
  });
