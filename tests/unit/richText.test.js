import fc from 'fast-check';
import { parse } from 'parse5';
import { palettes } from '@/constants/palette';
import { articleDocument } from '@/lib/rules/richText/articleDocument';
import { htmlOfMarkdown } from '@/lib/rules/richText/markdown';

const OWN = 'https://town.example/storage/content-pictures/';
const look = { palette: palettes.light, textScale: 1, bottomSpace: 0, ownPicturesUrl: OWN, country: 'GB' };
const within = (node) => (node.childNodes ?? []).flatMap((child) => [child, ...within(child)]);

/** What a browser's parser finds in the page's body. */
function parsed(bodyHtml, title = '') {
  const page = parse(articleDocument({ title, caption: '', bodyHtml }, look));
  const nodes = within(within(page).find(({ tagName }) => tagName === 'body'));
  return {
    tags: nodes.flatMap(({ tagName }) => tagName ?? []),
    attributes: nodes.flatMap(({ attrs = [] }) => attrs.map(({ name, value }) => `${name}=${value}`)),
    text: nodes
      .flatMap(({ value }) => value ?? [])
      .join('')
      .trim(),
  };
}

const soup = fc.string({
  maxLength: 14,
  size: 'max',
  unit: fc.constantFrom(
    ...['<', '>', '"', "'", ' ', '/', '<!--', '-->', 'text', '<p ', '<a ', '<img ', '<table ', '<svg>', '<math>'],
    ...['<script>', '</script>', '<iframe ', '<style>', '<meta ', '<base ', '<form>', '<link ', '<object '],
    ...['href=', 'src=', 'srcset=x ', 'onerror=x ', 'style=color:red ', 'target=_blank '],
    ...['javascript:x', 'jav&#x09;ascript:x', 'data:text/html,x', '//other.example', 'https://other.example/', OWN],
  ),
});

test('no mix of tags leaves anything that runs, styles or loads from elsewhere', () => {
  const HARMLESS = new RegExp(`^(href=(https?://|mailto:|tel:)|src=${OWN}|alt=|tabindex=0$)`);
  const property = fc.property(soup, (source) => {
    for (const { tags, attributes } of [parsed(source), parsed(htmlOfMarkdown(source, OWN))]) {
      expect(tags.filter((tag) => !/^(main|header|h1|p|a|img|table|blockquote|pre|code|em|br)$/.test(tag))).toEqual([]);
      expect(attributes.filter((attribute) => !HARMLESS.test(attribute))).toEqual([]);
    }
  });
  fc.assert(property, { numRuns: 1000 });
});

test('a title stays text', () => {
  fc.assert(fc.property(soup, (title) => expect(parsed('', title).text).toBe(title.trim())));
});

test.each([
  'pressure < 2 bar and > 1 bar',
  'pressure <2 bar',
  'if a<b then close the valve',
  'Closed: <Mill Street>',
  'Café “U Mlýna” 💧 & R&D',
  'Use the <script> tag',
  '5 * 3 * 2 metres',
  'file_name_here.pdf',
  '3. March\n17. March',
  '[Update]: cancelled',
  'Lane <A closed> until May',
  '8~10 and 14~16',
  '*Prices from May* and _more_',
  '* weekdays only\n+ holidays',
  '> 30 minutes',
  'Closed\n---\n=====',
  'C:\\Users\\*new* &amp; `x`',
  'Plot [12](north) and [ ]()',
  '#1 priority\n## Room #',
  '-5 °C\n-',
  'Day | Bin\n--- | ---\nMonday | Green | Glass',
])('an editor’s "%s" is read as written', (source) => {
  expect(parsed(htmlOfMarkdown(source, OWN)).text).toBe(source);
});

test('Markdown with Windows line ends gives the same page', () => {
  const source = '## Days\n\n- Monday\n- Friday\n\nOne\nTwo';
  expect(htmlOfMarkdown(source.replaceAll('\n', '\r\n'), OWN)).toBe(htmlOfMarkdown(source, OWN));
});

test('the four kinds of link, and the town’s own pictures, are kept', () => {
  const urls = ['https://a.example/?b=1&c=2', 'http://a.example/', 'mailto:a@b.example', 'tel:+420123'];
  const source = `${urls.map((url) => `[x](${url})`).join(' ')} ![A map](${OWN}map.jpg)`;
  expect(parsed(htmlOfMarkdown(source, OWN)).attributes).toEqual([
    ...urls.map((url) => `href=${url}`),
    `src=${OWN}map.jpg`,
    'alt=A map',
  ]);
});

const shown = (source) => parsed(htmlOfMarkdown(source, OWN));
const HEADER_TAGS = 4;

test.each([
  ['**Low** pressure', 'Low pressure', ['p', 'strong']],
  ['Note\n## Days', 'Note\nDays', ['p', 'h2']],
  ['Bring:\n- [x] done\n- 3. March', 'Bring:\n\n[x] done\n3. March', ['p', 'ul', 'li', 'li']],
  ['- a\n  - b', 'a\n\nb', ['ul', 'li', 'ul', 'li']],
  ['| Day |\n|--|\n| Mon |', expect.stringMatching(/^Day\s+Mon$/), ['table', 'thead', 'tr', 'th', 'tbody', 'tr', 'td']],
  ['Hurry![Book](https://a.example)', 'Hurry!Book', ['p', 'a']],
  ['![The flooded quay](https://other.example/a.png)', 'The flooded quay', ['p']],
])('%j is markup', (source, text, tags) => {
  expect({ text: shown(source).text, tags: shown(source).tags.slice(HEADER_TAGS) }).toEqual({ text, tags });
});

test('a list nested too deep loses nothing', () => {
  const items = Array.from({ length: 15 }, (_, depth) => `${'  '.repeat(depth)}- Item`);
  expect(shown(`${items.join('\n')}\n\nEnd`).text.match(/\w+/g)).toEqual([...items.map(() => 'Item'), 'End']);
});

test('every letter, digit and mark of plain text comes out, in order', () => {
  const unit = fc.constantFrom(
    ...[
      ...'!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~',
      ' ',
      ' ',
      '    ',
      '\t',
      '\n',
      '\n',
      '\n\n',
      '\r\n',
      '```',
      '---',
      '~~',
      '__',
    ],
    ...[
      'a',
      'Ž',
      '💧',
      '3',
      '17. ',
      '1) ',
      '<b>',
      '<!--',
      '&amp;',
      '&#65;',
      '[x]: ',
      'www.a.example',
      '0800 555 0142',
      'a@b.example',
    ],
  );
  const NAMED_MARK = /\*\*|\]\(|^\s*(#+|-)\s|\|[^]*-|-[^]*\|/m;
  const plainText = fc.string({ unit, maxLength: 25, size: 'max' }).filter((text) => !NAMED_MARK.test(text));
  const visible = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(plainText, (text) => expect(visible(shown(text).text)).toBe(visible(text))),
    { numRuns: 1000 },
  );
});

test('a link without its scheme leads there, and numbers and addresses in running text become links once', () => {
  expect(shown('[Schedule](www.example.org/bins) [Write](bins@riverton.example)').attributes).toEqual([
    'href=https://www.example.org/bins',
    'href=mailto:bins@riverton.example',
  ]);
  const imported = parsed(
    `<p>Caf&eacute; &lt;riverton.example/?a=1&amp;b=2&gt;, <b>0800&nbsp;555&nbsp;0142</b>
     <a href="https://a.example/">or <b>b.example</b></a></p>`,
  );
  expect(imported.attributes).toEqual(
    ['https://riverton.example/?a=1&b=2', 'tel:+448005550142', 'https://a.example/'].map((url) => `href=${url}`),
  );
  expect(imported.text).toMatch(/^Café <riverton.example\/\?a=1&b=2>, 0800\s555\s0142\s+or b.example$/);
});

test('in imported HTML a picture from another site leaves only its description', () => {
  const html = '<ol><li><img src="https://other.example/a.png" alt="Quay <b>"><img src="b.png"></li></ol>';
  const { tags, text } = parsed(html);
  expect([tags.slice(HEADER_TAGS), text]).toEqual([['ol', 'li'], 'Quay <b>']);
});
