import { FilterXSS, escapeAttrValue, escapeHtml, friendlyAttrValue } from 'xss';
import { linkTarget } from '../links/addresses';

const PLAIN_TAGS =
  'p br hr div span h1 h2 h3 h4 h5 h6 b strong i em u s del sub sup ul li dl dt dd blockquote pre code figure figcaption table caption thead tbody tfoot tr';

// A browser reads the sign in "pressure < 2 bar" as text; the library would take it for a tag.
const LESS_THAN_AS_TEXT = /<(?![/!?a-z])/gi;
// These two read the library's output, in which every value is quoted and escaped.
const PICTURE = /<img\b[^>]*>/g;
const attributeOf = (tag: string, name: string): string => new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

/** One that may not load leaves its description. One without any is hidden from screen readers. */
function shownPicture(tag: string): string {
  const [source, description] = [attributeOf(tag, 'src'), attributeOf(tag, 'alt')];
  return source ? `<img src="${source}" alt="${description}">` : escapeHtml(description);
}

/** Keeps structure and text. Styles go too, so pasted colours and sizes cannot fight the theme. */
export function safeHtml(html: string, ownPicturesUrl: string): string {
  return new FilterXSS({
    allowList: {
      ...Object.fromEntries(PLAIN_TAGS.split(' ').map((tag) => [tag, []])),
      a: ['href'],
      img: ['src', 'alt'],
      ol: ['start'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan', 'scope'],
    },
    stripIgnoreTag: true,
    stripIgnoreTagBody: ['script', 'style', 'iframe', 'object', 'title', 'xml'],
    // A wide table scrolls by itself, so the keyboard must be able to reach it.
    onTag: (tag, _source, { isClosing }) => (tag === 'table' && !isClosing ? '<table tabindex="0">' : undefined),
    onTagAttr: (_tag, name, rawValue, isAllowed) => {
      if (!isAllowed || (name !== 'href' && name !== 'src')) return undefined;
      const written = friendlyAttrValue(rawValue);
      const url = name === 'href' ? linkTarget(written) : written.startsWith(ownPicturesUrl) && written;
      return url ? `${name}="${escapeAttrValue(url)}"` : '';
    },
  })
    .process(html.replace(LESS_THAN_AS_TEXT, '&lt;'))
    .replace(PICTURE, shownPicture);
}
