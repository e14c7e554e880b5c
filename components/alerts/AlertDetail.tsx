import type { ReactElement } from 'react';
import { View } from 'react-native';
import { alertTexts } from '@/constants/texts/alerts';
import { useAlertLabels } from '@/hooks/useAlertLabels';
import { useClearMark } from '@/hooks/useClearMark';
import { useShownAlerts } from '@/hooks/useShownAlerts';
import type { Alert, AlertSummary } from '@/lib/rules/alerts/alert';
import { fullTiming } from '@/lib/rules/alerts/labels';
import { dotted } from '@/lib/rules/phrases';
import { alertRevision } from '@/lib/rules/revisions';
import { Caption } from '../ui/Caption';
import { Headline } from '../ui/Headline';
import { LinkedText } from '../ui/LinkedText';
import { Text } from '../ui/Text';
import { AlertFacts } from './AlertFacts';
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

type Props = {
  alert: AlertSummary;
  /** Missing on a slow link, where the rest is shown first. */
  details?: Pick<Alert, 'description' | 'timeline'>;
};

/** Leads with the town's last word, which may correct the description. */
export function AlertDetail({ alert, details }: Props): ReactElement {
  const isResolved = alert.status === 'resolved';
  const labels = useAlertLabels(alert);
  const { note } = labels;
  useClearMark(details ? alertRevision(alert) : null);
  useShownAlerts(isResolved ? [] : [alert]);

  return (
    <>
      <View className="gap-3">
        <Headline
          pills={<AlertPills alert={alert} labels={{ ...labels, mark: null }} saysActive />}
          title={alert.title}
          caption={dotted(
            alert.type !== 'other' && alertTexts.types[alert.type],
            !isResolved && fullTiming(alert, labels),
          )}
        />
        {isResolved ? (
          <LastWord tone="good" title={labels.start} text={note?.text ?? alertTexts.isOver} />
        ) : (
          note && <LastWord tone={alert.severity} title={alertTexts.latest(note.when)} text={note.text} />
        )}
        {!!details?.description && (
          <View className="gap-1">
            <Caption text={isResolved && alertTexts.original} />
            <LinkedText text={details.description} />
          </View>
        )}
      </View>
      <AlertFacts alert={alert} />
      {details && <AlertTimeline timeline={details.timeline} />}
    </>
  );
}
