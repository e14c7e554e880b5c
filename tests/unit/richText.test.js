import fc from 'fast-check';
import { parse } from 'parse5';
import { palettes } from '@/constants/palette';
import { articleDocument } from '@/lib/rules/richText/articleDocument';
import { htmlOfMarkdown } from '@/lib/rules/richText/markdown';

const OWN = 'https://town.example/storage/content-pictures/';
const look = { palette: palettes.light, textScale: 1, bottomSpace: 0, ownPicturesUrl: OWN };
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
