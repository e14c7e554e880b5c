import { StyleSheet, type TextStyle } from 'react-native';
import { fontFiles, type Face } from './fontFiles';

const fontFamily = 'Inter, Helvetica, Arial, sans-serif';

// A browser swaps a font in by itself, so the styles never change.
export const facesAtLaunch: Partial<Record<Face, TextStyle>> = StyleSheet.create({
  regular: { fontFamily },
  strong: { fontFamily, fontWeight: '600' },
  icons: { fontFamily: 'feather' },
});

export async function loadFaces(): Promise<Partial<Record<Face, TextStyle>>> {
  document.fonts.add(new FontFace('Inter', `url("${fontFiles.regular}")`, { weight: '400', display: 'swap' }));
  document.fonts.add(new FontFace('Inter', `url("${fontFiles.strong}")`, { weight: '600', display: 'swap' }));
  document.fonts.add(new FontFace('feather', `url("${fontFiles.icons}")`, { display: 'block' }));
  return facesAtLaunch;
}
