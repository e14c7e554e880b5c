import { memo, type ReactElement } from 'react';
import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { useClock } from '@/hooks/useClock';
import { useMark } from '@/hooks/useMark';
import { capitalised, dotted, spoken } from '@/lib/rules/phrases';
import { newsLabel, placeLabel } from '@/lib/rules/reports/labels';
import { reportRevision } from '@/lib/rules/reports/news';
import type { Report } from '@/lib/rules/reports/report';
import { ageLabel } from '@/lib/rules/timeLabels';
import { MarkDot } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';
import { reportIcons } from './look';
import { StatusPill } from './StatusPills';

type Props = { report: Report; link: string; news?: string | null };

export const ReportRow = memo(function ReportRow({ report, link, news }: Props): ReactElement {
  const category = reportTexts.categories[report.category];
  const caption = useClock((now) => dotted(report.number, category, capitalised(ageLabel(report.createdAt, now))));
  const place = placeLabel(report);
  return (
    <Row
      link={link}
      label={spoken(caption, place, news, reportTexts.statuses[report.status], report.description)}
      leading={<Tile icon={reportIcons[report.category]} fill="brand" />}
      pills={
        <>
          <StatusPill status={report.status} />
          {!!news && <MarkDot mark="updated" text={news} />}
        </>
      }
      title={report.description}
      titleLines={2}
      caption={caption}
      note={place}
    />
  );
});

/** Marked while the town's latest word on it is unread. */
export const MyReportRow = ({ report }: { report: Report }): ReactElement => (
  <ReportRow
    report={report}
    link={links.report(report.id)}
    news={useMark(reportRevision(report)) && newsLabel(report)}
  />
);
