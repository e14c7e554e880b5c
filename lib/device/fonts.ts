import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import { fontFiles, type Face } from './fontFiles';

/** What text is set in until the fonts have loaded. Icons have no stand-in. */
export const facesAtLaunch: Partial<Record<Face, TextStyle>> = { strong: { fontWeight: '600' } };

export async function loadFaces(): Promise<Partial<Record<Face, TextStyle>>> {
  await loadAsync({ InterRegular: fontFiles.regular, InterStrong: fontFiles.strong, feather: fontFiles.icons });
  return {
    regular: { fontFamily: 'InterRegular' },
    strong: { fontFamily: 'InterStrong' },
    icons: { fontFamily: 'feather' },
  };
}
