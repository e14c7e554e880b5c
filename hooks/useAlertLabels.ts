import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { alertLabels, type AlertLabels } from '@/lib/rules/alerts/labels';
import { markOf } from '@/lib/rules/marks';
import { alertRevision } from '@/lib/rules/revisions';
import { selectNow } from '@/store/core/clock';
import { selectStreets } from '@/store/streets/slice';
import type { RootState } from '@/store/types';
import { useAppSelector } from './useStore';

/** One subscription for the clock, her streets and the mark. It draws again only when the words change. */
export function useAlertLabels(alert: AlertSummary): AlertLabels {
  const select = useMemo(() => {
    const labelsOf = lruMemoize(alertLabels);
    const revision = alertRevision(alert);
    return (state: RootState) => labelsOf(alert, selectStreets(state), markOf(revision, state.seen), selectNow(state));
  }, [alert]);
  return useAppSelector(select, isEqual);
}
