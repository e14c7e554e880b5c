import { escape } from 'html-escaper';
import { phoneNumberFinder, type PhoneNumberFinder } from '../links/phoneNumbers';
import { textParts } from '../links/textParts';

// A link with all that it holds, any other tag, or an entity that no address contains.
const NOT_RUNNING_TEXT = /(<a href=.*?(?:<\/a>|$)|<[^>]*>|&(?!amp;)#?\w+;)/s;
const NO_BREAK_SPACE = /&(?:nbsp|#160);/g;

function linked(html: string, findPhoneNumbers: PhoneNumberFinder): string {
  const parts = textParts(html.replaceAll('&amp;', '&'), findPhoneNumbers);
  if (!parts.some(({ url }) => url)) return html;
  return parts.map(({ text, url }) => (url ? `<a href="${escape(url)}">${escape(text)}</a>` : escape(text))).join('');
}

/** Makes links of the phone numbers and addresses in HTML that has been through `safeHtml`. */
export function linkedHtml(html: string, country: string): string {
  const findPhoneNumbers = phoneNumberFinder(country);
  return html
    .replace(NO_BREAK_SPACE, '\u00A0')
    .split(NOT_RUNNING_TEXT)
    .map((piece, index) => (index % 2 === 0 && piece.trim() ? linked(piece, findPhoneNumbers) : piece))
    .join('');
}
