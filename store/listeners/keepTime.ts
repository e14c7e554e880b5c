import { MINUTE } from '@/constants/durations';
import { clockTicked, selectNow } from '../clock';
import type { AppStore, Stop } from '../types';
import { stopAll, watch } from '../watch';

/** Moves "now" on at each full minute, so labels and lists follow the clock with no network. */
export function keepTime(store: AppStore): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function awaitNextMinute(): void {
    clearTimeout(timer);
    const state = store.getState();
    if (state.activity.isInForeground) timer = setTimeout(tick, MINUTE - (selectNow(state) % MINUTE));
  }

  function tick(): void {
    store.dispatch(clockTicked(Date.now()));
    awaitNextMinute();
  }

  awaitNextMinute();
  return stopAll(
    watch(store, (state) => state.activity.isInForeground, tick),
    () => clearTimeout(timer),
  );
}
