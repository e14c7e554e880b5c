import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import type { FaceStyles } from '@/lib/device/fontFiles';
import { loadFaces } from '@/lib/device/fonts';

// Icons have no stand-in.
const systemFaces: FaceStyles = { strong: { fontWeight: '600' } };

const FacesContext = createContext(systemFaces);

/** Nothing waits for the fonts: text is set in the system's until they are there. */
export function Faces({ children }: PropsWithChildren): ReactElement {
  const [faces, setFaces] = useState(systemFaces);
  useAfterFrame(() => loadFaces().then(setFaces, console.warn));
  return <FacesContext value={faces}>{children}</FacesContext>;
}

export const useFace = (face: keyof FaceStyles): TextStyle | undefined => use(FacesContext)[face];
