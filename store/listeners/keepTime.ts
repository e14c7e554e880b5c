import { MINUTE } from '@/constants/durations';
import { clockTicked, selectNow } from '../clock';
import type { AppStore, Stop } from '../types';
import { stopAll, watch } from '../watch';

/** Moves "now" on at each full minute, so labels and lists follow the clock with no network. */
export function keepTime(store: AppStore): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    clearTimeout(timer);
    if (!store.getState().activity.isInForeground) return;
    store.dispatch(clockTicked(Date.now()));
    timer = setTimeout(tick, MINUTE - (selectNow(store.getState()) % MINUTE));
  }

  tick();
  return stopAll(
    watch(store, (state) => state.activity.isInForeground, tick),
    () => clearTimeout(timer),
  );
}
