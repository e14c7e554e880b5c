/** A stretch of a text, and where a tap on it leads. */
export type TextLink = { start: number; end: number; url: string };

/** Keeps every other character's position, so that what is found in the result is found in the text. */
export const masked = (text: string, pattern: RegExp, filler: string): string =>
  text.replace(pattern, (match) => filler.repeat(match.length));

export const isSafeLink = (url: string): boolean => /^(https?:\/\/|mailto:|tel:)/i.test(url);
