import type { AppStore, RootState, Unsubscribe } from '../types';

export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value, before: Value) => void,
): Unsubscribe {
  let last = select(store.getState());
  return store.subscribe(() => {
    const before = last;
    last = select(store.getState());
    if (last !== before) onChange(last, before);
  });
}

export const unsubscribeAll =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach((stop) => stop());
