import type { ReactElement } from 'react';
import { View } from 'react-native';
import { alertTexts } from '@/constants/texts/alerts';
import { useAlertLabels } from '@/hooks/useAlertLabels';
import { useClearMark } from '@/hooks/useClearMark';
import { useShownAlerts } from '@/hooks/useShownAlerts';
import type { Alert } from '@/lib/rules/alerts/alert';
import { fullTiming } from '@/lib/rules/alerts/labels';
import { dotted } from '@/lib/rules/phrases';
import { alertRevision } from '@/lib/rules/revisions';
import { fullMoment } from '@/lib/rules/timeLabels';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { LinkedText } from '../ui/LinkedText';
import { Text } from '../ui/Text';
import { AlertPills } from './AlertPills';
import { AlertTimeline } from './AlertTimeline';

const noteLooks = {
  critical: 'border-critical bg-critical-wash',
  warning: 'border-warning bg-warning-wash',
  info: 'border-info bg-info-wash',
  good: 'border-good bg-good-wash',
};

const LastWord = ({
  tone,
  title,
  text,
}: {
  tone: keyof typeof noteLooks;
  title: string;
  text: string;
}): ReactElement => (
  <View className={`gap-0.5 rounded-card border-l-4 p-3.5 ${noteLooks[tone]}`}>
    <Text size="caption" colour={tone} strong>
      {title}
    </Text>
    <LinkedText text={text} />
  </View>
);

/** Leads with the town's last word, which may correct the description. */
export function AlertDetail({ alert }: { alert: Alert }): ReactElement {
  const { resolvedAt, expectedEndAt } = alert;
  const isResolved = resolvedAt !== null;
  const labels = useAlertLabels(alert);
  const { note, area } = labels;
  const { facts } = alertTexts;
  useClearMark(alertRevision(alert));
  useShownAlerts(isResolved ? [] : [alert]);

  return (
    <>
      <View className="gap-3">
        <Headline
          pills={<AlertPills alert={alert} labels={{ ...labels, mark: null }} saysActive />}
          title={alert.title}
          caption={dotted(alertTexts.types[alert.type], !isResolved && fullTiming(alert, labels))}
        />
        {isResolved ? (
          <LastWord tone="good" title={labels.start} text={note?.text ?? alertTexts.isOver} />
        ) : (
          note && <LastWord tone={alert.severity} title={alertTexts.latest(note.when)} text={note.text} />
        )}
        {!!alert.description && (
          <View>
            <Caption text={(isResolved || note !== null) && alertTexts.original} />
            <LinkedText text={alert.description} />
          </View>
        )}
      </View>
      <Card divided>
        <Fact
          icon="map-pin"
          name={facts.area}
          lead={area.own && area.own !== area.whole ? area.own : undefined}
          text={alert.area}
          isLinked
        />
        <Fact icon="clock" name={facts.start} text={fullMoment(alert.startsAt)} />
        {isResolved ? (
          <Fact icon="check-circle" tone="good" name={facts.resolved} text={fullMoment(resolvedAt)} />
        ) : (
          <Fact
            icon="flag"
            name={facts.end}
            text={expectedEndAt === null ? alertTexts.endUnknown : fullMoment(expectedEndAt)}
          />
        )}
      </Card>
      <AlertTimeline timeline={alert.timeline} />
    </>
  );
}
