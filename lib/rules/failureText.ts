import { formTexts } from '@/constants/texts/forms';
import { asFailure } from './failure';

const refusals: Partial<Record<string, string>> = formTexts.refusals;

export const refusalText = (reason: string): string => refusals[reason] ?? formTexts.failures.refused;

/** What to tell someone whose save failed. Raw error text never shows. */
export function failureText(error: unknown): string {
  const { kind, reason } = asFailure(error);
  return kind === 'refused' ? refusalText(reason) : formTexts.failures[kind];
}
