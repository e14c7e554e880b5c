import { useEffect } from 'react';
import { markOf, type Revision } from '@/lib/rules/marks';
import { itemOpened } from '@/store/seen/slice';
import type { RootState } from '@/store/types';
import { useIsInView } from './useIsInView';
import { useAppDispatch, useAppSelector } from './useStore';

// A detail shows the saved description under a newer summary until the new one arrives.
const hasOlderText = (state: RootState, { kind, id }: Revision): boolean =>
  kind !== 'reports' && typeof state[kind].details[id]?.goodUntil === 'number';

/** Give it the revision whose content is drawn, or null while that is still missing. */
export function useClearMark(revision: Revision | null): void {
  const dispatch = useAppDispatch();
  const isInView = useIsInView();
  const isDue = useAppSelector(
    (state) => revision !== null && markOf(revision, state.seen) !== null && !hasOlderText(state, revision),
  );
  useEffect(() => {
    if (revision && isDue && isInView) dispatch(itemOpened(revision));
  }, [dispatch, isInView, isDue, revision]);
}
