import { formTexts } from '@/constants/texts/forms';
import { asFailure, type Failure } from './failure';

const reasons: Partial<Record<string, string>> = formTexts.refusals;

export const refusalText = (reason: string): string => reasons[reason] ?? formTexts.failures.refused;

const textOf = ({ kind, reason }: Failure, wording: Partial<Record<Failure['kind'], string>> = {}): string =>
  reasons[reason] ?? wording[kind] ?? formTexts.failures[kind];

/** What to tell someone whose save failed. Raw error text never shows. */
export const failureText = (error: unknown): string => textOf(asFailure(error));

export const actionFailureText = (error: unknown): string => textOf(asFailure(error), formTexts.actionFailures);
