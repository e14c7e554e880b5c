import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Freshness, Problem } from '@/lib/rules/freshness';
import { load, loadOnRequest, loadOrRetry, selectProblem, type Read } from '@/store/core/reads/load';
import { useAppDispatch, useAppSelector } from './useStore';

export type Loadable = Freshness & { refresh: () => Promise<unknown>; isGone?: boolean };

type Options = {
  isWanted?: boolean;
  /** Reads again whenever this changes. */
  trigger?: unknown;
  /** When the server's content changed, if that was after the saved copy was checked. It is then read again. */
  behindSince?: number | null;
};

/** Reads when the screen comes into view, and again on foreground and reconnect. */
export function useRead(
  read: Read,
  { isWanted = true, trigger, behindSince }: Options = {},
): { problem: Problem | null; refresh: () => Promise<boolean> } {
  const dispatch = useAppDispatch();
  const isActive = useIsFocused() && isWanted;
  const wakeUps = useAppSelector((state) => state.appState.wakeUpCount);
  const start = useEffectEvent(() => void dispatch(loadOrRetry(read)));
  const catchUp = useEffectEvent(() => isActive && void dispatch(load(read)));

  useEffect(() => {
    if (isActive) start();
  }, [isActive, wakeUps, read.key, trigger]);

  useEffect(() => {
    if (behindSince) catchUp();
  }, [behindSince]);

  return {
    problem: useAppSelector((state) => selectProblem(state, read.key)),
    refresh: () => dispatch(loadOnRequest(read)),
  };
}
