import { use, useEffect, useEffectEvent } from 'react';
import { FormScreenContext } from './useFormScreen';

/** Makes the screen ask before it is left. */
export function useUnsavedWork(isUnsaved: boolean, onLeft?: () => void): void {
  const { addUnsavedWork } = use(FormScreenContext);
  const discard = useEffectEvent(() => onLeft?.());
  useEffect(() => (isUnsaved ? addUnsavedWork(() => discard()) : undefined), [addUnsavedWork, isUnsaved]);
}
