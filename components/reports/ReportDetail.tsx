import type { ReactElement } from 'react';
import { photoTexts } from '@/constants/texts/photos';
import { pinTexts, reportTexts } from '@/constants/texts/reports';
import type { Report } from '@/lib/rules/reports/report';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { Timeline } from '../ui/Timeline';
import { reportStatusTones } from './look';
import { StatusPill } from './ReportRow';
import { StoredPhoto } from './StoredPhoto';

export function ReportDetail({ report }: { report: Report }): ReactElement {
  const { lat, lng, address, department } = report;
  return (
    <>
      <Headline
        pills={<StatusPill report={report} />}
        title={reportTexts.categories[report.category]}
        caption={report.number}
        text={report.description}
      />
      <Card divided>
        {!!address && <Fact icon="map-pin" name={reportTexts.address} text={address} />}
        {lat !== null && lng !== null && (
          <Fact icon="crosshair" name={pinTexts.label} text={`${lat.toFixed(5)}, ${lng.toFixed(5)}`} />
        )}
        <Fact icon="users" name={reportTexts.department} text={department} />
      </Card>
      {report.photoKeys.map((key, index) => (
        <StoredPhoto key={key} photoKey={key} label={photoTexts.numbered(index)} shape="whole" />
      ))}
      <Timeline
        title={reportTexts.history}
        entries={report.history.map(({ at, status, reply }) => ({
          at,
          status: reportTexts.statuses[status],
          tone: reportStatusTones[status],
          text: reply,
          signature: department,
        }))}
      />
    </>
  );
}
