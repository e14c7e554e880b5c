import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { markOf, type Mark, type Revision } from '@/lib/rules/marks';
import { itemOpened } from '@/store/content/seen';
import { useAppDispatch, useAppSelector } from './useStore';

export const useMark = (revision: Revision): Mark | null => useAppSelector((state) => markOf(revision, state.seen));

export function useClearMark({ id, appearedAt, changedAt }: Revision): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) dispatch(itemOpened({ id, appearedAt, changedAt }));
  }, [dispatch, isFocused, id, appearedAt, changedAt]);
}
