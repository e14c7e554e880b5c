import fc from 'fast-check';
import { phoneNumberFinder } from '@/lib/rules/links/phoneNumbers';
import { textParts } from '@/lib/rules/links/textParts';

const linksIn = (text, country) =>
  textParts(text, phoneNumberFinder(country)).flatMap(({ text, url }) => (url ? `${text} → ${url}` : []));
const HELPLINE = '0800 555 0142 → tel:+448005550142';

test.each([
  ['Call 0800 555 0142.', 'GB', [HELPLINE]],
  ['0800 555 0142, 8am to 6pm', 'GB', [HELPLINE]],
  ['Ring 0800 555 0142 24 hours a day', 'GB', [HELPLINE]],
  ['Tel:0800 555 0142/0800 555 0142', 'GB', [HELPLINE, HELPLINE]],
  ['In any case: 0800 555 0142 ext. 12', 'GB', [HELPLINE]],
  ['Bus 4 0800 555 0142', 'GB', [HELPLINE]],
  ['Mill Street 1–47 0800 555 0142 2 lines', 'GB', [HELPLINE]],
  ['Until 18:00 0800 555 0142', 'GB', [HELPLINE]],
  ['Bus 4 +44 800 555 0142', '', ['+44 800 555 0142 → tel:+448005550142']],
  ['Call 0800 555 0142 (2 lines)', 'GB', [HELPLINE]],
  ['1 050 000 000 litres', 'GB', []],
  ['01632 960 214', 'GB', ['01632 960 214 → tel:+441632960214']],
  ['From 10.01.2027 0800 555 0142', 'GB', [HELPLINE]],
  ['0800\u202F555\u00A00142', 'GB', ['0800\u202F555\u00A00142 → tel:+448005550142']],
  ['Office (020) 7946 0123', 'GB', ['(020) 7946 0123 → tel:+442079460123']],
  ['0800 555 0142 or +44 800 555 0142', '', ['+44 800 555 0142 → tel:+448005550142']],
  ['Volejte 601 123 456', 'CZ', ['601 123 456 → tel:+420601123456']],
  ['1-800-555-0142', 'US', ['1-800-555-0142 → tel:+18005550142']],
  ['01.23.45.67.89', 'FR', ['01.23.45.67.89 → tel:+33123456789']],
  ['In danger, call 999 or 112.', '', ['999 → tel:999', '112 → tel:112']],
  ['See riverton.example/water.', '', ['riverton.example/water → https://riverton.example/water']],
  ['(www.riverton.london)', '', ['www.riverton.london → https://www.riverton.london']],
  ['http://a.example/08005550142', 'GB', ['http://a.example/08005550142 → http://a.example/08005550142']],
  ['Write to “help@riverton.example”', '', ['help@riverton.example → mailto:help@riverton.example']],
  ['E-mail:help@riverton.example', '', ['help@riverton.example → mailto:help@riverton.example']],
])('%j in %j', (text, country, expected) => {
  expect(linksIn(text, country)).toEqual(expected);
});

test.each([
  'On 01.02.2027 10:00, 12. 10. 2027, 2027-01-10 and 01/02/2027',
  'From 1.2.2027 - 3.2.2027, in 2026/2027, open 08.00-16.00',
  '£1,250,000, 650 000 000 Kč, € 650 000 000 and 612 345 678 EUR',
  'Report R-2027-000017, Ref 2027-000017, invoice no. 02079460123, #2079460123, WA02079460123',
  'Mill Street 1–47, 12-14, 101, 112',
  'IBAN CZ65 0800 0000 1920 0014 5399',
  'We will call 150 households',
  'The road is closed.To get there, see St.Anne or notes.pdf, e.g.at 10.am',
  'javascript:alert(1) ftp://a.example',
])('%j has no link in any country', (text) => {
  expect(['GB', 'CZ', 'DE', 'US', 'FR', ''].flatMap((country) => linksIn(text, country))).toEqual([]);
});

test('a text of nothing but figures has its first 200 numbers read, in however many pieces it comes', () => {
  const find = phoneNumberFinder('GB');
  expect(find('1 2 3 '.repeat(8000))).toEqual([]);
  expect(Array.from({ length: 3000 }, () => '0800 555 0142').flatMap(find)).toHaveLength(200);
});

test('the parts are always the whole text, and lead only to the web, mail or the phone', () => {
  const unit = fc.constantFrom(
    ...' \n,.-/@:+“(💧',
    '0800 555 0142',
    '12',
    'www.',
    'a.example',
    'https://',
    'call 999',
    'x',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20, size: 'max' }), (text) => {
      const parts = textParts(text, phoneNumberFinder('GB'));
      expect(parts.map((part) => part.text).join('')).toBe(text);
      expect(parts.filter(({ url }) => url && !/^(https:\/\/|mailto:|tel:\+?\d+$)/.test(url))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
