import type { ReactElement } from 'react';
import { alertTexts } from '@/constants/texts/alerts';
import type { Alert } from '@/lib/rules/alerts/alert';
import type { Mark } from '@/lib/rules/marks';
import { MarkDot, Pill } from '../ui/Pill';
import { alertStatusTones, severityFill } from './look';

type Props = { alert: Alert; mark?: Mark | null; isOnAlarm?: boolean };

export const AlertPills = ({ alert, mark, isOnAlarm }: Props): ReactElement => (
  <>
    <Pill text={alertTexts.severities[alert.severity]} fill={severityFill(alert)} />
    <Pill text={alertTexts.statuses[alert.status]} fill={isOnAlarm ? 'onAlarm' : alertStatusTones[alert.status]} />
    {mark && <MarkDot mark={mark} />}
  </>
);
