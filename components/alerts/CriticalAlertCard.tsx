import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { links } from '@/constants/links';
import { useAlertLabels } from '@/hooks/useAlertLabels';
import { useIsLargeText } from '@/hooks/useLayout';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { cardTiming, spokenAlert } from '@/lib/rules/alerts/labels';
import { IconLine } from '../ui/IconLine';
import { Pills } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { AlertPills } from './AlertPills';
import { TimedNote } from './TimedNote';

/** The area and the note are clipped, so that three of these begin on the first screen. */
export const CriticalAlertCard = memo(function CriticalAlertCard({ alert }: { alert: AlertSummary }): ReactElement {
  const labels = useAlertLabels(alert);
  const noteLines = useIsLargeText() ? 5 : 2;
  return (
    <Touch
      link={links.alert(alert.id)}
      label={spokenAlert(alert, labels)}
      className="gap-0.5 rounded-card border-l-4 border-critical bg-critical-wash p-3"
    >
      <Pills>
        <AlertPills alert={alert} labels={labels} isOnAlarm />
      </Pills>
      <Text size="subtitle" strong>
        {alert.title}
      </Text>
      <IconLine icon="map-pin" text={labels.area.short} />
      <IconLine icon="clock" text={cardTiming(alert, labels)} />
      {labels.note && (
        // The padding is on a view, since a browser draws a clipped text's next line into its own padding.
        <View className="mt-1 rounded-tile bg-card px-3 py-2">
          <Text size="caption" numberOfLines={noteLines}>
            <TimedNote note={labels.note} />
          </Text>
        </View>
      )}
    </Touch>
  );
});
