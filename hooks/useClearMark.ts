import { useEffect } from 'react';
import { markOf, type Revision } from '@/lib/rules/marks';
import { itemOpened } from '@/store/seen/slice';
import { useIsInView } from './useIsInView';
import { useAppDispatch, useAppSelector } from './useStore';

/** Give it the revision whose content is drawn, or null while that is still missing. */
export function useClearMark(revision: Revision | null): void {
  const dispatch = useAppDispatch();
  const isInView = useIsInView();
  const isMarked = useAppSelector((state) => revision !== null && markOf(revision, state.seen) !== null);
  useEffect(() => {
    if (revision && isMarked && isInView) dispatch(itemOpened(revision));
  }, [dispatch, isInView, isMarked, revision]);
}
