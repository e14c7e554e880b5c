import { lruMemoize } from '@reduxjs/toolkit';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { allClears } from '@/lib/rules/alerts/allClear';
import { arrangeAlerts, type Arrangement, type FoldedRow } from '@/lib/rules/alerts/ranking';
import { selectNow } from '../core/clock';
import type { SeenState } from '../seen/format';
import { selectStreets } from '../streets/slice';
import type { RootState } from '../types';

type Items = Record<string, AlertSummary>;

const arranged = lruMemoize((items: Items, streets: string[], now: number) =>
  arrangeAlerts(
    Object.values(items).filter(({ status }) => status !== 'resolved'),
    streets,
    now,
  ),
);

const cleared = lruMemoize((items: Items, seen: SeenState, streets: string[], now: number) =>
  allClears(Object.values(items), { ...seen, since: seen.readings.alerts.since }, streets, now),
);

export const selectArrangedAlerts = (state: RootState): Arrangement =>
  arranged(state.alerts.items, selectStreets(state), selectNow(state));

export const selectAllClears = (state: RootState): FoldedRow[] =>
  cleared(state.alerts.items, state.seen, selectStreets(state), selectNow(state));
