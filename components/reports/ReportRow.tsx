import { memo, type ReactElement } from 'react';
import { reportTexts } from '@/constants/texts/reports';
import { useClock } from '@/hooks/useClock';
import { capitalised, dotted, spoken } from '@/lib/rules/phrases';
import type { Report } from '@/lib/rules/reports/report';
import { ageLabel } from '@/lib/rules/timeLabels';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';
import { reportIcons, reportStatusTones } from './look';

export const StatusPill = ({ report: { status } }: { report: Report }): ReactElement => (
  <Pill text={reportTexts.statuses[status]} fill={reportStatusTones[status]} />
);

export const ReportRow = memo(function ReportRow({ report, link }: { report: Report; link: string }): ReactElement {
  const category = reportTexts.categories[report.category];
  const caption = useClock((now) => dotted(report.number, category, capitalised(ageLabel(report.createdAt, now))));
  return (
    <Row
      link={link}
      label={spoken(caption, reportTexts.statuses[report.status], report.description)}
      leading={<Tile icon={reportIcons[report.category]} fill="brand" />}
      pills={<StatusPill report={report} />}
      title={report.description}
      titleLines={2}
      caption={caption}
    />
  );
});
