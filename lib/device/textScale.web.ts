let scale: number | undefined;

/** The browser's text size. Read once, since asking makes the browser recompute its styles. */
const readScale = (): number => (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);

export const useTextScale = readScale;
