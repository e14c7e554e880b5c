import { FilterXSS, escapeAttrValue, friendlyAttrValue } from 'xss';
import { isSafeLink } from '../links/textLink';

const PLAIN_TAGS =
  'p br hr div span h1 h2 h3 h4 h5 h6 b strong i em u s del sub sup ul li dl dt dd blockquote pre code figure figcaption table caption thead tbody tfoot tr';

// A browser reads the sign in "pressure < 2 bar" as text; the library would take it for a tag.
const LESS_THAN_AS_TEXT = /<(?![/!?a-z])/gi;
// A screen reader would read out its address.
const UNDESCRIBED_PICTURE = /<img(?![^>]* alt)/g;

/** Keeps structure and text. Styles go too, so pasted colours and sizes cannot fight the theme. */
export function safeHtml(html: string, ownPicturesUrl: string, otherTags: 'dropped' | 'text' = 'dropped'): string {
  return new FilterXSS({
    allowList: {
      ...Object.fromEntries(PLAIN_TAGS.split(' ').map((tag) => [tag, []])),
      a: ['href'],
      img: ['src', 'alt'],
      ol: ['start'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan', 'scope'],
    },
    ...(otherTags === 'dropped' && {
      stripIgnoreTag: true,
      stripIgnoreTagBody: ['script', 'style', 'iframe', 'object', 'title', 'xml'],
    }),
    // A wide table scrolls by itself, so the keyboard must be able to reach it.
    onTag: (tag, _source, { isClosing }) => (tag === 'table' && !isClosing ? '<table tabindex="0">' : undefined),
    onTagAttr: (_tag, name, rawValue, isAllowed) => {
      if (!isAllowed || (name !== 'href' && name !== 'src')) return undefined;
      const url = friendlyAttrValue(rawValue);
      const isSafe = name === 'href' ? isSafeLink(url) : url.startsWith(ownPicturesUrl);
      return isSafe ? `${name}="${escapeAttrValue(url)}"` : '';
    },
  })
    .process(html.replace(LESS_THAN_AS_TEXT, '&lt;'))
    .replace(UNDESCRIBED_PICTURE, '<img alt=""');
}
