import fc from 'fast-check';
import * as v from 'valibot';
import { codeSchema, emailSchema } from '@/lib/rules/account/signIn';
import { typedText } from '@/lib/rules/typedText';

const padding = fc.string({ unit: fc.constantFrom(...' \t\r\n\u00A0\u200B\u202F\uFEFF') });

test('typed text is trimmed and otherwise kept', () => {
  fc.assert(
    fc.property(padding, fc.string({ unit: 'grapheme' }), padding, (before, middle, after) => {
      expect(v.parse(typedText(1, 500), `${before}“${middle}”${after}`)).toBe(`“${middle}”`);
    }),
  );
});

test.each([
  ['\u200B \u00A0', 'Fill this in.'],
  ['\u2060\u200D\u3164\u2800\uFE0F\u{E0041}', 'only invisible characters'],
  ['x'.repeat(1201), 'Use at most 120 characters. This has 1,201.'],
  ['a\0b', 'cannot be stored'],
  ['half an emoji \uD83D', 'cannot be stored'],
])('bad text %# gets a message that names the cause', (text, message) => {
  expect(() => v.parse(typedText(1, 120), text)).toThrow(message);
});

test.each(['👨‍👩‍👧', '❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'می\u200Cخواهم', 'അവന്\u200D'])('the joiners and marks in %s are kept', (text) => {
  expect(v.parse(typedText(1, 120), text)).toBe(text);
});

test('a code works in the digits of every script', () => {
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec')) {
    const code = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(1234567890);
    expect(v.parse(codeSchema, code)).toBe('1234567890');
  }
});

test('a code is the same with any spaces in and around it', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(padding, fc.nat(9), padding), { minLength: 6, maxLength: 10 }), (digits) => {
      expect(v.parse(codeSchema, digits.flat().join(''))).toBe(digits.map(([, digit]) => digit).join(''));
    }),
  );
});

test.each([
  ' Ann.Lee@Example.ORG\n',
  'mailto:ann.lee@example.org',
  'Ann Lee <ann.lee@example.org>',
  '\u202Aann.lee@example.org\u202C',
  'ann.lee＠example．org',
])('the address %j is ann.lee@example.org', (pasted) => {
  expect(v.parse(emailSchema, pasted)).toBe('ann.lee@example.org');
});

test.each(['', 'ann', 'ann lee@example.org', 'ann@example.org, bob@example.org', 'ann@example,org'])(
  'the address %j is refused',
  (pasted) => {
    expect(() => v.parse(emailSchema, pasted)).toThrow('Enter one e-mail address');
  },
);
