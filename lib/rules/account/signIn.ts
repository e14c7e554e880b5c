import * as v from 'valibot';
import { accountTexts } from '@/constants/texts/account';

const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// How mail programs copy an address: Ann Lee <ann@example.org>
const WITH_A_NAME = /^[^<@]*<([^<>]*)>$/;

const plain = (text: string): string => text.normalize('NFKC').replace(INVISIBLE, '').trim();

export const emailSchema = v.pipe(
  v.string(),
  v.maxLength(400, accountTexts.badEmail),
  v.transform((text) =>
    plain(text)
      .toLowerCase()
      .replace(WITH_A_NAME, '$1')
      .replace(/^mailto:/, '')
      .replaceAll('’', "'"),
  ),
  v.rfcEmail(accountTexts.badEmail),
  v.regex(/@.+\./, accountTexts.badEmail),
);

const DIGIT = /\p{Nd}/u;

// Unicode keeps each script's digits together, from 0 to 9.
function asLatinDigit(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  let place = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - place - 1))) place += 1;
  return String(place % 10);
}

export const codeSchema = v.pipe(
  v.string(),
  v.transform((text) =>
    plain(text)
      .replace(/[\s.\u2010-\u2015-]/g, '')
      .replace(/\p{Nd}/gu, asLatinDigit),
  ),
  v.regex(/^\d{6,10}$/, accountTexts.badCode),
);
