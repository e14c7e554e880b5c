import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { links } from '@/constants/links';
import { alertTexts } from '@/constants/texts/alerts';
import { useClock } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useLayout';
import { useMark } from '@/hooks/useMark';
import { alertRevision, type Alert } from '@/lib/rules/alerts/alert';
import { alertTiming, latestNote, spokenAlert } from '@/lib/rules/alerts/labels';
import { capitalised, spoken } from '@/lib/rules/phrases';
import { IconLine } from '../ui/IconLine';
import { Pills } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { Touch } from '../ui/Touch';
import { AlertPills } from './AlertPills';
import { alertIcons } from './look';

export const CriticalAlertCard = memo(function CriticalAlertCard({ alert }: { alert: Alert }): ReactElement {
  const { timing, note } = useClock((now) => ({ timing: alertTiming(alert, now), note: latestNote(alert, now) }));
  const mark = useMark(alertRevision(alert));
  return (
    <Touch
      link={links.alert(alert.id)}
      label={spoken(spokenAlert(alert, timing, mark), note && alertTexts.latestNote(note.when, note.text))}
      className="gap-2.5 rounded-card border-l-4 border-critical bg-critical-wash p-3.5 pl-2.5"
    >
      <View className="flex-row gap-3">
        {!useIsLargeText() && <Tile icon={alertIcons[alert.type]} fill="alarm" />}
        <View className="flex-1 gap-0.5">
          <Pills>
            <AlertPills alert={alert} mark={mark} isOnAlarm />
          </Pills>
          <Text size="subtitle" strong>
            {alert.title}
          </Text>
          <IconLine icon="map-pin" text={alert.area} />
          <IconLine icon="clock" text={timing} />
        </View>
      </View>
      {note && (
        <Text size="caption" className="overflow-hidden rounded-tile bg-card px-3 py-2">
          <Text size="caption" strong>
            {capitalised(note.when)}
          </Text>{' '}
          {note.text}
        </Text>
      )}
    </Touch>
  );
});
