import type { AppStore, RootState, Stop } from './types';

export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value, before: Value) => void,
): Stop {
  let last = select(store.getState());
  return store.subscribe(() => {
    const before = last;
    last = select(store.getState());
    if (last !== before) onChange(last, before);
  });
}

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());
