import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { FaceStyles } from '@/lib/device/fontFiles';
import { loadFaces } from '@/lib/device/fonts';

// Icons have no stand-in.
const systemFaces: FaceStyles = StyleSheet.create({ strong: { fontWeight: '600' } });

const FacesContext = createContext(systemFaces);

/** Nothing waits for the fonts: text is set in the system's until they are there. */
export function Faces({ isDue, children }: PropsWithChildren<{ isDue: boolean }>): ReactElement {
  const [faces, setFaces] = useState(systemFaces);
  useEffect(() => {
    if (isDue) loadFaces().then(setFaces, console.warn);
  }, [isDue]);
  return <FacesContext value={faces}>{children}</FacesContext>;
}

export const useFace = (face: keyof FaceStyles): TextStyle | undefined => use(FacesContext)[face];
