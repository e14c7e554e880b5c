import type { Revision } from '../marks';
import type { Report, ReportUpdate } from './report';

/** The last thing that the town did. The first entry is her own filing, and her edits make none. */
export const latestUpdate = ({ history }: Report): ReportUpdate | undefined => history.slice(1).at(-1);

/** Her own report is never new to her, only updated. */
export const reportRevision = (report: Report): Revision => ({
  kind: 'reports',
  id: report.id,
  appearedAt: 0,
  changedAt: latestUpdate(report)?.at ?? 0,
});
