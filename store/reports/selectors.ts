import { isOpen } from '@/lib/rules/reports/transitions';
import type { RootState } from '../types';

/** Whether the town may still have something to say about a report of the signed-in user. */
export const selectHasOpenReports = (state: RootState): boolean => Object.values(state.reports.items).some(isOpen);
