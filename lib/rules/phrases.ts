type Part = string | false | null | undefined;

export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** One sentence for a screen reader, which would skip or spell out the dots and dashes. */
export const spoken = (...parts: Part[]): string =>
  parts
    .filter(Boolean)
    .join(', ')
    .replaceAll(' · ', ', ')
    .replace(/(\d:\d\d) ?– ?/g, '$1 to ');
