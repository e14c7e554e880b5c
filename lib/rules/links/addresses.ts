import { LinkifyIt } from 'linkify-it';
import { isSafeLink, masked, type TextLink } from './textLink';

// Beside the library's own, which are the countries' and the oldest general ones.
const MORE_ENDINGS = ['app', 'city', 'example', 'online', 'site', 'town'];
// The library would not start an e-mail address after one of these.
const OPENING_MARK = /[“„‘«[]|\be-?mail:/gi;
// "The road is closed.To get there…" lacks a space, and is no site in Tonga. Nor is "10.am" one in Armenia.
const NOT_A_SITE = /^(?:[^./]+\.[A-Z][a-z]+|[\d.]+\.[ap]m|(?:e\.g|i\.e)\.\w+)$/;

const finder = new LinkifyIt({ fuzzyLink: true })
  .tlds(MORE_ENDINGS, true)
  .add('ftp:', null)
  .add('//', null)
  // After "www." any ending will do.
  .add('www.', {
    validate: (text, start, self) => Math.max(0, self.testSchemaAt(`//${text.slice(start)}`, 'https:', 0) - 2),
  });

/** Web and e-mail addresses. One that is written without a scheme opens encrypted. */
export const findAddresses = (text: string): TextLink[] =>
  (finder.match(masked(text, OPENING_MARK, ' ')) ?? []).flatMap(
    ({ schema, index: start, lastIndex: end, raw, url }) => {
      if (schema === '' && NOT_A_SITE.test(raw)) return [];
      return { start, end, url: schema === '' || schema === 'www.' ? `https://${raw}` : url };
    },
  );

/** Where a link leads whose address may lack its scheme. Undefined if that is nowhere safe. */
export function linkTarget(written: string): string | undefined {
  if (isSafeLink(written)) return written;
  const [address] = findAddresses(written);
  return address?.start === 0 && address.end === written.length ? address.url : undefined;
}
