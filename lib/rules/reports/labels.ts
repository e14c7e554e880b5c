import { reportNewsTexts, reportTexts } from '@/constants/texts/reports';
import { latestUpdate } from './news';
import type { Position } from './pin';
import type { Report, ReportFields, ReportUpdate } from './report';

/** To about a metre, and in the form that map apps read. */
export const positionLabel = ({ lat, lng }: Position): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const positionOf = ({ lat, lng }: ReportFields): Position | null =>
  lat === null || lng === null ? null : { lat, lng };

export function placeLabel(fields: ReportFields): string {
  const position = positionOf(fields);
  return fields.address || (position ? positionLabel(position) : '');
}

export const correctionLine = ({ newCategory, handedTo }: ReportUpdate): string =>
  [
    newCategory && reportTexts.corrected(reportTexts.categories[newCategory]),
    handedTo && reportTexts.handedOn(handedTo),
  ]
    .filter(Boolean)
    .join(' ');

/** What kind of thing the town last did. */
export function newsLabel(report: Report): string {
  const update = latestUpdate(report);
  if (update?.reply) return reportNewsTexts.newReply;
  return update?.newCategory ? reportNewsTexts.corrected : reportNewsTexts.newStatus;
}

export function replyLine(report: Report): string | undefined {
  const update = latestUpdate(report);
  if (update?.reply) return reportNewsTexts.reply(update.signature, update.reply);
  return (update && correctionLine(update)) || undefined;
}
