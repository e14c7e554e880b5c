import { MINUTE } from '@/constants/durations';
import { clockTicked } from '../core/clock';
import type { AppStore, Unsubscribe } from '../types';
import { unsubscribeAll, watch } from '../core/watch';

/** Moves "now" on at each full minute, so labels and lists follow the clock with no network. */
export function startClockListener(store: AppStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function awaitNextMinute(): void {
    clearTimeout(timer);
    const { appState, clock } = store.getState();
    if (appState.isInForeground) timer = setTimeout(tick, MINUTE - ((clock.phoneTime + clock.offset) % MINUTE));
  }

  function tick(): void {
    store.dispatch(clockTicked(Date.now()));
    awaitNextMinute();
  }

  // A background check may have created the store hours ago.
  if (Date.now() - store.getState().clock.phoneTime > MINUTE) tick();
  else awaitNextMinute();
  return unsubscribeAll(
    watch(store, (state) => state.appState.isInForeground, tick),
    () => clearTimeout(timer),
  );
}
