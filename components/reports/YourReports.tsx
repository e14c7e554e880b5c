import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { links } from '@/constants/links';
import { reportNewsTexts, reportTexts } from '@/constants/texts/reports';
import { useAppSelector } from '@/hooks/useStore';
import { markOf } from '@/lib/rules/marks';
import { spoken } from '@/lib/rules/phrases';
import { newsLabel, replyLine } from '@/lib/rules/reports/labels';
import { reportRevision } from '@/lib/rules/reports/news';
import type { OutboxItem } from '@/lib/rules/reports/outbox';
import type { Report } from '@/lib/rules/reports/report';
import { selectUserId } from '@/store/account/slice';
import { selectOutboxOf } from '@/store/outbox/slice';
import type { RootState } from '@/store/types';
import { Card } from '../ui/Card';
import { MarkDot } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Tile } from '../ui/Tile';
import { OutboxPill, StatusPill } from './StatusPills';

const selectUpdated = (state: RootState): Report[] =>
  Object.values(state.reports.items)
    .filter((report) => markOf(reportRevision(report), state.seen))
    .sort((first, second) => reportRevision(second).changedAt - reportRevision(first).changedAt);

function UnsentRow({ item, others }: { item: OutboxItem; others: number }): ReactElement {
  const { failure, payload } = item;
  return (
    <Row
      link={links.reports}
      leading={<Tile icon="upload-cloud" fill={failure === null ? 'warning' : 'critical'} />}
      pills={<OutboxPill item={item} />}
      title={payload.description}
      titleLines={2}
      caption={failure === null ? reportNewsTexts.unsent : reportNewsTexts.failed}
      note={others > 0 && reportNewsTexts.others(others)}
    />
  );
}

function UpdatedRow({ report, others }: { report: Report; others: number }): ReactElement {
  const news = newsLabel(report);
  const more = others > 0 ? reportNewsTexts.others(others) : undefined;
  return (
    <Row
      link={others > 0 ? links.reports : links.report(report.id)}
      label={spoken(news, reportTexts.statuses[report.status], report.description, replyLine(report), more)}
      leading={<Tile icon="message-square" fill="brand" />}
      pills={
        <>
          <StatusPill status={report.status} />
          <MarkDot mark="updated" text={news} />
        </>
      }
      title={report.description}
      titleLines={2}
      caption={replyLine(report) ?? report.number}
      captionLines={2}
      note={more}
    />
  );
}

/** For the dashboard: one row while a report of hers is unsent or has news, and otherwise nothing. */
export const YourReports = memo(function YourReports(): ReactElement | null {
  const unsent = useAppSelector((state) => selectOutboxOf(state, selectUserId(state)), shallowEqual);
  const updated = useAppSelector(selectUpdated, shallowEqual);
  const item = unsent.find(({ failure }) => failure !== null) ?? unsent[0];
  const others = unsent.length + updated.length - 1;
  const row = item ? (
    <UnsentRow item={item} others={others} />
  ) : (
    updated[0] && <UpdatedRow report={updated[0]} others={others} />
  );
  if (!row) return null;
  return (
    <Section title={reportNewsTexts.title}>
      <Card>{row}</Card>
    </Section>
  );
});
