import { findPhoneNumbersInText, parseDigits, type CountryCode, type NumberFound } from 'libphonenumber-js/min';
import { masked, type TextLink } from './textLink';

const anyOf = (...patterns: RegExp[]): RegExp => new RegExp(patterns.map(({ source }) => source).join('|'), 'gi');

// The library would take these for a number, or for the end of the one before them.
const NOT_DIALLED = anyOf(
  /[,;~]/,
  /\b\d{1,2}([./-]) ?\d{1,2}\1 ?(?:19|20)\d\d\b/,
  /\b(?:19|20)\d\d-\d\d-\d\d\b/,
  /\b(?:19|20)\d\d ?[-–/] ?(?:19|20)\d\d\b/,
  /\b[0-2]?\d[.:][0-5]\d ?[-–] ?[0-2]?\d[.:][0-5]\d\b/,
  /\b\d{1,2} ?(?:am|pm|h|hours?|days?)\b|\b24\/7\b/,
);
const REFERENCE_NAME =
  /\b(?:ref|reference|invoice|iban|(?:ref\.?|reference|invoice|case|account|order|permit|application) (?:no|number|code))[.: ]*$/i;
const REFERENCE_PREFIX = /(?:[A-Z\d]-|[A-Z]\/?|# ?)$/;
const CURRENCY = '[$£€¥₹]|(?:EUR|GBP|USD|CHF|CZK|PLN|Kč|zł|kr|Ft|euros?|pounds|dollars)(?![a-z])';
const AMOUNT_BEFORE = new RegExp(`(?:${CURRENCY}) ?$`, 'i');
const AMOUNT_AFTER = new RegExp(`^(?:,\\d\\d|,-)? ?(?:${CURRENCY})`, 'i');
// The library knows no short numbers, and only the words around "112" say that it is one.
const SHORT_NUMBERS =
  /\b(?:call|dial|ring|phone):? (?:1\d\d|999|911|000)(?: or (?:1\d\d|999|911|000))?(?=$|\n|[.,;:!)](?!\d)| (?:if|or|for|in|at|to|and|now|free|first|only|immediately)\b| [(–])/gi;
const CONTEXT = 40;
const FEWEST_DIGITS = 7;

/**
 * Where numbers begin with a 0, ten digits without it are something else.
 * With it, a range that the library does not know will do too.
 */
function isWrittenInFull(written: string, { number }: NumberFound): boolean {
  const digits = parseDigits(written);
  const forms = [number.formatNational(), number.number];
  return (number.isValid() || /^\(?0\d+\)? /.test(written)) && forms.some((form) => digits.endsWith(parseDigits(form)));
}

function isMeantForDialling(text: string, found: NumberFound): boolean {
  const written = text.slice(found.startsAt, found.endsAt);
  const before = text.slice(Math.max(0, found.startsAt - CONTEXT), found.startsAt);
  const isAmount = AMOUNT_BEFORE.test(before) || AMOUNT_AFTER.test(text.slice(found.endsAt, found.endsAt + CONTEXT));
  const isReference = REFERENCE_NAME.test(before) || REFERENCE_PREFIX.test(before);
  if (isAmount || parseDigits(written).length < FEWEST_DIGITS) return false;
  return written.startsWith('+') || (!isReference && isWrittenInFull(written, found));
}

const findShortNumbers = (text: string): TextLink[] =>
  [...text.matchAll(SHORT_NUMBERS)].flatMap((phrase) =>
    [...phrase[0].matchAll(/\d+/g)].map(({ 0: digits, index }) => ({
      start: phrase.index + index,
      end: phrase.index + index + digits.length,
      url: `tel:${digits}`,
    })),
  );

// The library is slow on every run of digits, so it is shown only those that are long enough.
const withoutShortRuns = (text: string): string =>
  text.replace(/\d(?:[^a-z\d\n]{0,4}\d)*/gi, (run) =>
    parseDigits(run).length < FEWEST_DIGITS ? '\n'.repeat(run.length) : run,
  );

function findFullNumbers(text: string, country: string): TextLink[] {
  const candidates = withoutShortRuns(masked(text, NOT_DIALLED, '\n'));
  if (!/\d/.test(candidates)) return [];
  return findPhoneNumbersInText(candidates, { defaultCountry: country as CountryCode, extended: true })
    .filter((found) => isMeantForDialling(text, found))
    .map(({ startsAt, endsAt, number }) => ({ start: startsAt, end: endsAt, url: `tel:${number.number}` }));
}

/** Without a `country`, only short numbers and those that begin with + can be read. */
export function findPhoneNumbers(typed: string, country: string): TextLink[] {
  const text = masked(typed, /[^\S\n]/g, ' ');
  return [...findFullNumbers(text, country), ...findShortNumbers(text)];
}
