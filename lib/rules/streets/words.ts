import { otherShortForms, plainLetters, streetKinds } from '@/constants/streetWords';

/** A word as it is compared, and where it stands in the text. */
export type Word = { plain: string; start: number; end: number };

const longForms = new Map(
  Object.entries({ ...streetKinds, ...otherShortForms }).flatMap(([long, shorts]) =>
    shorts.map((short) => [short, long] as const),
  ),
);

// An apostrophe or a soft hyphen does not end a word, so that "King’s" is "Kings".
const WORD = /&|[\p{L}\p{N}][\p{L}\p{N}\p{M}'’‘`´\u00AD]*/gu;
const UNREAD = /[\p{M}'’‘ʼ`´\u00AD]/gu;

const plainOf = (word: string): string =>
  word
    .replace(UNREAD, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNREAD, '')
    .replace(/[^a-z]/g, (letter) => plainLetters[letter] ?? letter)
    .replace('&', 'and');

export const wordsOf = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    plain: plainOf(word),
    start: index,
    end: index + word.length,
  }));

export const spelledOut = (plain: string): string => longForms.get(plain) ?? plain;
