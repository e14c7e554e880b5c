import { StyleSheet } from 'react-native';
import { fontFiles, type FaceStyles } from './fontFiles';

// As one family with two weights, so an article's frame and the browser's own inputs can use it too.
export async function loadFaces(): Promise<FaceStyles> {
  const faces = [
    new FontFace('Inter', `url("${fontFiles.regular}")`, { weight: '400' }),
    new FontFace('Inter', `url("${fontFiles.strong}")`, { weight: '600' }),
    new FontFace('feather', `url("${fontFiles.icons}")`),
  ];
  for (const face of faces) document.fonts.add(face);
  await Promise.all(faces.map((face) => face.load()));
  return StyleSheet.create({
    regular: { fontFamily: 'Inter' },
    strong: { fontFamily: 'Inter', fontWeight: '600' },
    icons: { fontFamily: 'feather' },
  });
}
