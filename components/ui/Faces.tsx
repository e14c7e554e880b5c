import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import type { Face } from '@/lib/device/fontFiles';
import { facesAtLaunch, loadFaces } from '@/lib/device/fonts';

const FacesContext = createContext(facesAtLaunch);

/** Nothing waits for the fonts: text is set in the system's until they are there. */
export function Faces({ children }: PropsWithChildren): ReactElement {
  const [faces, setFaces] = useState(facesAtLaunch);
  useEffect(() => {
    loadFaces().then(setFaces, console.warn);
  }, []);
  return <FacesContext value={faces}>{children}</FacesContext>;
}

export const useFace = (face: Face): TextStyle | undefined => use(FacesContext)[face];
