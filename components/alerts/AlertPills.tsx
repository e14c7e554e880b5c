import type { ReactElement } from 'react';
import { alertTexts } from '@/constants/texts/alerts';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import type { AlertLabels } from '@/lib/rules/alerts/labels';
import { MarkDot, Pill } from '../ui/Pill';
import { alertStatusTones, severityFill } from './look';

type Props = {
  alert: AlertSummary;
  labels: AlertLabels;
  /** The dashboard leaves "Active" out, since everything there is. */
  saysActive?: boolean;
  isOnAlarm?: boolean;
};

export function AlertPills({ alert, labels, saysActive, isOnAlarm }: Props): ReactElement {
  const { isPlanned, area, mark } = labels;
  const tone = isPlanned ? 'muted' : alertStatusTones[alert.status];
  return (
    <>
      <Pill text={alertTexts.severities[alert.severity]} fill={severityFill(alert)} />
      {(saysActive || isPlanned || alert.status !== 'active') && (
        <Pill
          text={isPlanned ? alertTexts.planned : alertTexts.statuses[alert.status]}
          fill={isOnAlarm ? 'onAlarm' : tone}
        />
      )}
      {area.isOwn && <Pill text={alertTexts.yourStreet} fill="solid" />}
      {mark && <MarkDot mark={mark} />}
    </>
  );
}
