import { errorSummary } from '@/lib/rules/errorSummary';

/** Goes to the device's own log and nowhere else. `action` says what was being done, and holds no typed text. */
export function logError(action: string, error: unknown): void {
  // Not a warning, which a development build would show on screen at every lost connection.
  console.info(`Could not ${action}: ${errorSummary(error)}`);
}
