// Not at a comma that only another house number follows, as in "Mill Street 1, 3, 5a".
const BETWEEN_PLACES = /([\n\r\u2028\u2029;•|]|,(?! ?\d[\d –—-]*[a-z]?(?: *(?:[,;\n\r]|$)| and \d)))/i;
const BULLET_OR_AND = /^(?:[-–*] |and )/;

/** Each place as it is written, and between them what separates them. */
export const piecesOf = (text: string): string[] => text.split(BETWEEN_PLACES);

/** The places that a text lists, on one line or on several. */
export const placesOf = (text: string): string[] =>
  piecesOf(text)
    .filter((_, index) => index % 2 === 0)
    .map((place) => place.replace(/\s+/g, ' ').trim().replace(BULLET_OR_AND, ''))
    .filter(Boolean);
