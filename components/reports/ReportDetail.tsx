import type { ReactElement } from 'react';
import { View } from 'react-native';
import { pinTexts, reportTexts } from '@/constants/texts/reports';
import { correctionLine, positionLabel, positionOf } from '@/lib/rules/reports/labels';
import { photoName, type Report } from '@/lib/rules/reports/report';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { Timeline } from '../ui/Timeline';
import { reportStatusTones } from './look';
import { PositionButton } from './PositionButton';
import { ReportPhotos } from './ReportPhotos';
import { StatusPill } from './StatusPills';

export function ReportDetail({ report }: { report: Report }): ReactElement {
  const { address, department, photoKeys } = report;
  const position = positionOf(report);
  return (
    <>
      <Headline
        pills={<StatusPill status={report.status} />}
        title={reportTexts.categories[report.category]}
        caption={report.number}
        text={report.description}
      />
      <ReportPhotos names={photoKeys.map(photoName)} storedKeys={photoKeys} />
      <View className="gap-2">
        <Card divided>
          <Fact icon="users" name={reportTexts.department} text={department} />
          {!!address && <Fact icon="map-pin" name={reportTexts.address} text={address} />}
          {position && <Fact icon="crosshair" name={pinTexts.label} text={positionLabel(position)} />}
        </Card>
        {position && <PositionButton position={position} />}
      </View>
      <Timeline
        title={reportTexts.history}
        entries={report.history.map((update) => ({
          at: update.at,
          status: reportTexts.statuses[update.status],
          tone: reportStatusTones[update.status],
          detail: correctionLine(update),
          text: update.reply,
          signature: update.signature,
        }))}
      />
    </>
  );
}
