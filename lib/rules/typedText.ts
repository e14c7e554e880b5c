import * as v from 'valibot';
import { formTexts } from '@/constants/texts/forms';

// Postgres stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** As `trim`, and the zero-width space that pasted text often ends in. The database has the same rule. */
export function trimmed(text: string): string {
  const spaced = text.replaceAll('\u200B', ' ');
  return text.slice(spaced.length - spaced.trimStart().length, spaced.trimEnd().length);
}

/** As Postgres counts: an emoji is one, though JavaScript says two. */
export const characterCount = (text: string): number => Array.from(text).length;

export const typedText = (shortest: number, longest: number): v.GenericSchema<string, string> =>
  v.pipe(
    v.string(),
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
