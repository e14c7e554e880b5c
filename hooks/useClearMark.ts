import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Revision } from '@/lib/rules/marks';
import { itemOpened } from '@/store/seen/slice';
import { useAppDispatch } from './useStore';

export function useClearMark({ id, appearedAt, changedAt }: Revision): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) dispatch(itemOpened({ id, appearedAt, changedAt }));
  }, [dispatch, isFocused, id, appearedAt, changedAt]);
}
