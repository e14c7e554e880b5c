import { decode, encode, toRGBA8 } from 'upng-js';

// Its types leave out the last parameter. With a palette, a small picture overruns the encoder's buffer.
const encodeWith = encode as (...parameters: [...Parameters<typeof encode>, forbidsPalette?: boolean]) => ArrayBuffer;

/** The PNG as it looks on white paper, or null if it has nothing transparent. */
export function onWhite(png: ArrayBuffer): ArrayBuffer | null {
  const image = decode(png);
  const pixels = new Uint8ClampedArray(toRGBA8(image)[0] as ArrayBuffer);
  let isChanged = false;
  for (let start = 0; start < pixels.length; start += 4) {
    const alpha = pixels[start + 3] as number;
    if (alpha === 255) continue;
    for (let channel = start; channel < start + 3; channel += 1)
      pixels[channel] = ((pixels[channel] as number) * alpha) / 255 + 255 - alpha;
    pixels[start + 3] = 255;
    isChanged = true;
  }
  return isChanged ? encodeWith([pixels.buffer], image.width, image.height, 0, undefined, true) : null;
}
