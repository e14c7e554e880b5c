import * as v from 'valibot';
import { formTexts } from '@/constants/texts/forms';

// Postgres stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

// All but spaces, control characters, fillers, joiners and marks of direction or variation.
const VISIBLE =
  /[^\u0001-\u0020\u007F-\u00A0\u00AD\u034F\u061C\u115F\u1160\u1680\u17B4\u17B5\u180B-\u180F\u2000-\u200F\u2028-\u202F\u205F-\u206F\u2800\u3000\u3164\uFE00-\uFE0F\uFEFF\uFFA0\uFFF0-\uFFFB\u{1BCA0}-\u{1BCA3}\u{1D173}-\u{1D17A}\u{E0000}-\u{E0FFF}]/u;

/**
 * As `trim`, and the zero-width space that pasted text often ends in. Text of which nothing shows is empty.
 * The database has the same rule.
 */
export function trimmed(text: string): string {
  if (!VISIBLE.test(text)) return '';
  const spaced = text.replaceAll('\u200B', ' ');
  return text.slice(spaced.length - spaced.trimStart().length, spaced.trimEnd().length);
}

const isOnlyInvisible = (text: string): boolean => !VISIBLE.test(text) && /[^\s\u200B]/.test(text);

/** As Postgres counts: an emoji is one, though JavaScript says two. */
export const characterCount = (text: string): number => Array.from(text).length;

export const typedText = (shortest: number, longest: number): v.GenericSchema<string, string> =>
  v.pipe(
    v.string(),
    // Where text is optional, it is simply empty.
    v.check((text) => shortest === 0 || !isOnlyInvisible(text), formTexts.invisible),
    v.transform(trimmed),
    v.rawCheck(({ dataset, addIssue }) => {
      const text = String(dataset.value);
      const length = characterCount(text);
      if (length > longest) addIssue({ message: formTexts.tooLong(longest, length) });
      else if (length < shortest)
        addIssue({ message: shortest === 1 ? formTexts.empty : formTexts.tooShort(shortest) });
      else if (UNSTORABLE.test(text)) addIssue({ message: formTexts.unstorable });
    }),
  );
