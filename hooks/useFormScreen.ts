import { createContext, use, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';

/** What a screen does for the forms on it. Each `add…` returns the function that undoes it. */
export type FormScreenControls = {
  /** The screen asks before it is left, and then calls `discard`. */
  addUnsavedWork: (discard: () => void) => () => void;
  addLock: () => () => void;
  addFieldWithError: (field: RefObject<ViewInstance | null>) => () => void;
  scrollToFirstError: () => void;
  scrollTo: (view: RefObject<ViewInstance | null>) => void;
};

const nothing = (): void => undefined;

export const FormScreenContext = createContext<FormScreenControls>({
  addUnsavedWork: () => nothing,
  addLock: () => nothing,
  addFieldWithError: () => nothing,
  scrollToFirstError: nothing,
  scrollTo: nothing,
});

export const LockContext = createContext(false);

/** While a form on this screen is being saved. A change made then would not be in the save. */
export const useIsLocked = (): boolean => use(LockContext);

/** The ref of a field's outermost view, by which the screen finds the first error. */
export function useErrorPlace(hasError: boolean): RefObject<ViewInstance | null> {
  const { addFieldWithError } = use(FormScreenContext);
  const place = useRef<ViewInstance>(null);
  useEffect(() => (hasError ? addFieldWithError(place) : undefined), [addFieldWithError, hasError]);
  return place;
}

/** Makes the screen ask before it is left. */
export function useUnsavedWork(isUnsaved: boolean, onLeft: () => void): void {
  const { addUnsavedWork } = use(FormScreenContext);
  const discard = useEffectEvent(onLeft);
  useEffect(() => (isUnsaved ? addUnsavedWork(() => discard()) : undefined), [addUnsavedWork, isUnsaved]);
}
