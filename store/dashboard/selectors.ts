import type { Freshness } from '@/lib/rules/freshness';
import { topics, type Topic } from '@/lib/rules/topics';
import { selectProblem } from '../core/reads/load';
import { blocks } from './blocks';
import { dashboardRead } from './read';
import type { RootState } from '../types';

/** Whether the server sent an alert that this app could not read. */
export const selectAreAlertsIncomplete = (state: RootState): boolean => state.alerts.summary?.hasUnreadable ?? false;

/** Null until the server has said. */
export const selectCount = (state: RootState, topic: Topic): number | null => blocks[topic].selectCount(state);

/** The dashboard is as old as its oldest block. Blocks differ in age only when one could not be read. */
export function selectDashboardFreshness(state: RootState): Freshness {
  const times = topics.flatMap((topic) => state[topic].summary?.checkedAt ?? []);
  const editions = new Set(topics.flatMap((topic) => state[topic].summary?.edition ?? []));
  return {
    checkedAt: times.length > 0 ? Math.min(...times) : null,
    problem: selectProblem(state, dashboardRead.key) ?? (editions.size > 1 ? 'server' : null),
  };
}

/** Whether a check or the details that follow it are on their way. */
export const selectAreTextsComing = (state: RootState): boolean =>
  state.appState.isFetchingAhead || state.requests[dashboardRead.key]?.isPending === true;
