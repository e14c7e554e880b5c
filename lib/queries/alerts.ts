import { alertSchema, alertSummarySchema, type Alert, type AlertSummary } from '@/lib/rules/alerts/alert';
import type { Page, Timed } from '@/lib/rules/listing';
import { cursor, fetchPage } from './pages';

export const fetchCurrentAlerts = (after?: AlertSummary): Promise<Timed<Page<AlertSummary>>> =>
  fetchPage(alertSummarySchema, 'current_alerts', {
    ...cursor(after, (alert) => alert.startsAt),
    after_severity: after?.severity,
  });

export const fetchResolvedAlerts = (after?: AlertSummary): Promise<Timed<Page<AlertSummary>>> =>
  fetchPage(
    alertSummarySchema,
    'resolved_alerts',
    cursor(after, (alert) => alert.resolvedAt ?? 0),
  );

export const fetchAlert = (id: string): Promise<Timed<Page<Alert>>> =>
  fetchPage(alertSchema, 'content_item', { topic: 'alerts', item_id: id });
