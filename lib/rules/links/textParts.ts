import { findAddresses } from './addresses';
import type { PhoneNumberFinder } from './phoneNumbers';

export type TextPart = { text: string; url?: string };

/** The whole text in order, cut where a phone number, web or e-mail address begins and ends. */
export function textParts(text: string, findPhoneNumbers: PhoneNumberFinder): TextPart[] {
  const links = [...findAddresses(text), ...findPhoneNumbers(text)].sort((a, b) => a.start - b.start);
  const parts: TextPart[] = [];
  let position = 0;
  for (const { start, end, url } of links) {
    // Digits inside an address belong to it.
    if (start < position) continue;
    parts.push({ text: text.slice(position, start) }, { text: text.slice(start, end), url });
    position = end;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text);
}
