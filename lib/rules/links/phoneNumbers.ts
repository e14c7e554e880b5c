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
const RUN_OF_DIGITS = /(?:[(+] ?){0,2}\d(?:[^a-z\d\n]{0,4}\d)*/gi;
const IN_THOUSANDS = /^\d{1,3}(?: \d{3})+$/;
const CONTEXT = 40;
const FEWEST_DIGITS = 7;
const MOST_DIGITS = 15;
// About 200 phone numbers.
const DIGITS_PER_TEXT = 2200;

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
  const digitCount = parseDigits(written).length;
  if (isAmount || digitCount < FEWEST_DIGITS || digitCount > MOST_DIGITS) return false;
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

function numbersIn(text: string, run: string, index: number, country: string): TextLink[] {
  return findPhoneNumbersInText(run, { defaultCountry: country as CountryCode, extended: true })
    .map((found) => ({ ...found, startsAt: index + found.startsAt, endsAt: index + found.endsAt }))
    .filter((found) => isMeantForDialling(text, found))
    .map(({ startsAt, endsAt, number }) => ({ start: startsAt, end: endsAt, url: `tel:${number.number}` }));
}

/** The run as it is, and then without the figures beside a number, as in "Bus 4 0800 555 0142 2 lines". */
function readingsOf(run: string): string[] {
  if (IN_THOUSANDS.test(run)) return [run];
  const withoutLead = masked(run, /^\d\S{0,6} (?=[(+0](?:\D*\d){8})/, '\n');
  const withoutTail = [run, withoutLead].map((one) => one.replace(/^(\n*[(+0](?:\D*\d){8}.*) \d{1,3}$/, '$1'));
  return [...new Set([run, withoutLead, ...withoutTail])];
}

export type PhoneNumberFinder = (text: string) => TextLink[];

/**
 * For one text, which may be given in pieces. Without a `country`, only short numbers and those that begin with + can
 * be read. The library is slow, so it is shown only runs of digits that are long enough, and only so many.
 */
export function phoneNumberFinder(country: string): PhoneNumberFinder {
  let digitsLeft = DIGITS_PER_TEXT;

  function readRun(text: string, { 0: run, index }: RegExpExecArray): TextLink[] {
    const digitCount = parseDigits(run).length;
    if (digitCount < FEWEST_DIGITS || digitCount > digitsLeft) return [];
    for (const reading of readingsOf(run)) {
      digitsLeft -= digitCount;
      const links = numbersIn(text, reading, index, country);
      if (links.length > 0) return links;
    }
    return [];
  }

  return (typed) => {
    const text = masked(typed, /[^\S\n]/g, ' ');
    const runs = [...masked(text, NOT_DIALLED, '\n').matchAll(RUN_OF_DIGITS)];
    return [...runs.flatMap((run) => readRun(text, run)), ...findShortNumbers(text)];
  };
}
