import type { Alert } from '@/lib/rules/alerts/alert';
import type { IconName } from '../ui/Icon';
import type { Fill, Tone } from '../ui/tones';

export const alertIcons: Record<Alert['type'], IconName> = {
  outage: 'zap-off',
  fault: 'tool',
  disruption: 'slash',
  other: 'info',
};

export const alertStatusTones: Record<Alert['status'], Tone> = {
  active: 'muted',
  in_progress: 'brand',
  resolved: 'good',
};

export const severityFill = ({ severity, status }: Alert): Fill =>
  severity === 'critical' && status !== 'resolved' ? 'alarm' : severity;
