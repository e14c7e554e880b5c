import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import type { FormScreenControls } from '@/hooks/useFormScreen';

type Place = RefObject<ViewInstance | null>;

type FormScreenState = {
  controls: FormScreenControls;
  scroll: RefObject<ScrollViewInstance | null>;
  content: Place;
  /** The function that discards each piece of unsaved work. */
  unsavedWork: (() => void)[];
  isLocked: boolean;
};

export function useFormScreenControls(): FormScreenState {
  const scroll = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const [unsavedWork, setUnsavedWork] = useState<(() => void)[]>([]);
  const [locks, setLocks] = useState(0);
  // The places are read once they are drawn, since an error appears in the same pass as the request to show it.
  const [wanted, setWanted] = useState<{ places: Iterable<Place> }>();

  const controls = useMemo((): FormScreenControls => {
    const fieldsWithErrors = new Set<Place>();
    return {
      addUnsavedWork(discard) {
        setUnsavedWork((all) => [...all, discard]);
        return () => setUnsavedWork((all) => all.filter((other) => other !== discard));
      },
      addLock() {
        setLocks((count) => count + 1);
        return () => setLocks((count) => count - 1);
      },
      addFieldWithError(field) {
        fieldsWithErrors.add(field);
        return () => void fieldsWithErrors.delete(field);
      },
      scrollToFirstError: () => setWanted({ places: fieldsWithErrors }),
      scrollTo: (view) => setWanted({ places: [view] }),
    };
  }, []);

  useEffect(() => {
    const origin = content.current;
    if (!wanted || !origin) return;
    let highest = Infinity;
    for (const place of wanted.places)
      place.current?.measureLayout(origin, (_left, top) => {
        highest = Math.min(highest, top);
        scroll.current?.scrollTo({ y: highest, animated: false });
      });
  }, [wanted]);

  return { controls, scroll, content, unsavedWork, isLocked: locks > 0 };
}
