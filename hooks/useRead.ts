import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Freshness, Problem } from '@/lib/rules/freshness';
import { load, loadOrRetry, selectProblem, type Read } from '@/store/core/reads/load';
import { useAppDispatch, useAppSelector } from './useStore';

export type Loadable = Freshness & { refresh: () => Promise<unknown>; isGone?: boolean };

type Options = {
  isWanted?: boolean;
  /** Reads again whenever this changes. */
  trigger?: unknown;
};

/** Reads when the screen comes into view, and again on foreground, reconnect and push. */
export function useRead(
  read: Read,
  { isWanted = true, trigger }: Options = {},
): { problem: Problem | null; refresh: () => Promise<boolean> } {
  const dispatch = useAppDispatch();
  const isActive = useIsFocused() && isWanted;
  const wakeUps = useAppSelector((state) => state.appState.refetchCount);
  const start = useEffectEvent(() => void dispatch(loadOrRetry(read)));

  useEffect(() => {
    if (isActive) start();
  }, [isActive, wakeUps, read.key, trigger]);

  return { problem: useAppSelector((state) => selectProblem(state, read.key)), refresh: () => dispatch(load(read)) };
}
