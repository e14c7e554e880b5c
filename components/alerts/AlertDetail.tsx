import type { ReactElement } from 'react';
import { alertTexts } from '@/constants/texts/alerts';
import { useClock } from '@/hooks/useClock';
import { useClearMark } from '@/hooks/useClearMark';
import { useShownAlerts } from '@/hooks/useShownAlerts';
import { alertRevision, type Alert } from '@/lib/rules/alerts/alert';
import { alertTiming } from '@/lib/rules/alerts/labels';
import { dotted } from '@/lib/rules/phrases';
import { fullMoment } from '@/lib/rules/timeLabels';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { Timeline } from '../ui/Timeline';
import { AlertPills } from './AlertPills';
import { alertStatusTones } from './look';

export function AlertDetail({ alert }: { alert: Alert }): ReactElement {
  useClearMark(alertRevision(alert));
  useShownAlerts(alert.status === 'resolved' ? [] : [alert]);
  const timing = useClock((now) => alertTiming(alert, now));
  const { facts } = alertTexts;
  return (
    <>
      <Headline
        pills={<AlertPills alert={alert} />}
        title={alert.title}
        caption={dotted(alertTexts.types[alert.type], timing)}
        text={alert.description}
      />
      <Card divided>
        <Fact icon="map-pin" name={facts.area} text={alert.area} />
        <Fact icon="clock" name={facts.start} text={fullMoment(alert.startsAt)} />
        <Fact
          icon="flag"
          name={facts.end}
          text={alert.expectedEndAt === null ? alertTexts.endUnknown : fullMoment(alert.expectedEndAt)}
        />
      </Card>
      <Timeline
        title={alertTexts.timeline}
        entries={alert.timeline.map(({ at, status, note }) => ({
          at,
          status: alertTexts.statuses[status],
          tone: alertStatusTones[status],
          text: note,
        }))}
      />
    </>
  );
}
