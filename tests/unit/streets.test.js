import fc from 'fast-check';
import * as v from 'valibot';
import { namesOwnStreet, splitAtOwnStreets } from '@/lib/rules/streets/matching';
import { newStreets, streetsFormSchema } from '@/lib/rules/streets/typedStreets';

const finds = (typed, area) => namesOwnStreet(area, newStreets(typed, []));

test.each([
  ['mill st.', 'Mill Street 1–47'],
  ['Mill Street', '12-40 MILL ST'],
  ['14a Mill Street', 'Mill Street 2, 4, 6'],
  ['Flat 2, 14 Mill Street', 'Mill St.'],
  ['No. 12 b Mill Street RV1 2AB', 'Mill Street'],
  ['Mill Street 1 to 47 (odd side)', 'Old Town\r\nMill Street'],
  ['Mill\u00A0Street\u200B', 'Mill  Street'],
  ["st anne's rd", 'Saint Anne’s Road'],
  ['St.Annes Road', 'St Anneʼs Rd.'],
  ['O Brien Ave', "O'Brien Avenue"],
  ['cafe passage', 'Café Passage'],
  ['Cafe\u0301 Passage', 'CAFÉ PASSAGE'],
  ['lakowa', 'ul. Łąkowa 5'],
  ['Hauptstrasse 3', 'Hauptstraße'],
  ['улица Ленина 5', 'Улица Ленина'],
  ['Mill Brook', 'Millbrook'],
  ['the old town', 'Old-Town and Quayside'],
  ['N Main St', 'North Main Street'],
  ['5th Ave', 'Fifth Avenue'],
  ['District 5', 'District 5, District 7'],
  ['A38', 'The A38 northbound'],
  ['The Avenue', 'Hill Road; The Avenue'],
  ['Flat Lane', 'Flat Lane'],
  ['Hare & Hounds Lane', 'Hare and Hounds Ln'],
  ['Mill Lane and Weir St', 'Weir Street'],
  ['Weir Street', 'Mill and Weir Streets'],
])('%j finds %j', (typed, area) => {
  expect(finds(typed, area)).toBe(true);
});

test.each([
  ['mill st.', 'Windmill Street'],
  ['Mill Street', 'Mill Lane'],
  ['Mill', 'Millbrook'],
  ['Hill Street', 'Park Hill, St Anne’s Road'],
  ['Hill Street', 'Park Hill\nStreet market'],
  ['12 Mill Street', '12 Weir Street'],
  ['5th Avenue', '6th Avenue'],
  ['District 5', 'District 57'],
  ['The Avenue', 'Park Avenue'],
  ['.*', 'Mill Street'],
  ['constructor', 'Mill Street'],
])('%j does not find %j', (typed, area) => {
  expect(finds(typed, area)).toBe(false);
});

const KINDS = [
  ['Street', 'St', 'st.'],
  ['Road', 'Rd', 'rd.'],
  ['Avenue', 'Ave', 'av.'],
];
const NAMES = [
  ['Mill', 'Míll', 'Mi\u0301ll'],
  ['Windmill', 'Wíndmill', 'Wind\u00ADmill'],
  ['King’s', "King's", 'Kings'],
  ['Łęg', 'Leg', 'Lég'],
];

const written = (name, kind) =>
  fc
    .tuple(
      fc.constantFrom('', '12 ', '3a ', '1–47 ', 'No. 9 '),
      fc.constantFrom(...name),
      fc.constantFrom(' ', '  ', '\u00A0', '-'),
      fc.constantFrom(...kind),
      fc.constantFrom('', ' 5', ' 2-40', ' 1 to 9', ' (odd numbers)'),
    )
    .map((parts) => parts.join(''))
    .chain((text) => fc.constantFrom(text, text.toUpperCase(), text.toLowerCase()));

const street = fc
  .tuple(fc.constantFrom(...NAMES), fc.constantFrom(...KINDS))
  .chain(([name, kind]) => written(name, kind).map((text) => ({ text, is: `${name[0]} ${kind[0]}` })));

test('however either side writes them, a street is found exactly when the area lists it', () => {
  const between = fc.constantFrom(', ', '\n', '\r\n', '; ', ' and ');
  fc.assert(
    fc.property(street, fc.array(street, { minLength: 1, maxLength: 8 }), between, (hers, listed, separator) => {
      const area = listed.map(({ text }) => text).join(separator);
      expect(finds(hers.text, area)).toBe(listed.some(({ is }) => is === hers.is));
      expect(splitAtOwnStreets(area, [hers.text]).join('')).toBe(area);
    }),
  );
});

test('the detail can pick her streets out of the area as it was written', () => {
  const parts = splitAtOwnStreets('Windmill Street,  2 Mill  St. 1, 3\nOld Town', ['mill street', 'old town']);
  expect(parts).toEqual(['Windmill Street,  2 ', 'Mill  St', '. 1, 3\n', 'Old Town', '']);
});

test('a pasted list gives each new street once, as it was typed', () => {
  const pasted = '- Mill St.\r\n- Old Town\n\n12, Weir Street; mill street\nQuayside';
  expect(newStreets(pasted, ['quayside'])).toEqual(['Mill St.', 'Old Town', 'Weir Street']);
});

test.each([
  ['  ', /^Give the name/],
  ['12', /^Give the name/],
  ['14 Street', /^Give the name/],
  ['MILL ST', /already/],
  ['x'.repeat(81), /at most 80/],
  ['x'.repeat(1_000_000), /at most 800/],
  [Array.from('abcdefghij', (letter) => `${letter}x Road`).join('\n'), /keep 10 streets.*make 11/],
])('refusal %#: the message names the cause', (typed, message) => {
  expect(v.safeParse(streetsFormSchema(['Mill Street']), { typed }).issues[0].message).toMatch(message);
});
