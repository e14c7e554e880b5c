import { loadAsync } from 'expo-font';
import { fontFiles, type FaceStyles } from './fontFiles';

export async function loadFaces(): Promise<FaceStyles> {
  await loadAsync({ InterRegular: fontFiles.regular, InterStrong: fontFiles.strong, feather: fontFiles.icons });
  return {
    regular: { fontFamily: 'InterRegular' },
    strong: { fontFamily: 'InterStrong' },
    icons: { fontFamily: 'feather' },
  };
}
