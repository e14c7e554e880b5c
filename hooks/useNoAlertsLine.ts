import { dashboardTexts } from '@/constants/texts/dashboard';
import { isRecent, type Freshness } from '@/lib/rules/freshness';
import { momentLabel } from '@/lib/rules/timeLabels';
import { useClock } from './useClock';

/** An old "no alerts" says how old it is. */
export function useNoAlertsLine(freshness: Freshness): { text: string; isCertain: boolean } {
  return useClock((now) => {
    const isCertain = isRecent(freshness, now);
    const { empty, emptyAsOf } = dashboardTexts.alerts;
    return { isCertain, text: isCertain ? empty : emptyAsOf(momentLabel(freshness.checkedAt ?? now, now)) };
  });
}
