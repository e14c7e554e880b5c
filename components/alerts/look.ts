import type { AlertSummary } from '@/lib/rules/alerts/alert';
import type { IconName } from '../ui/Icon';
import type { Fill, Tone } from '../ui/tones';

// An outage may be of water, power or heat, and "other" may be an evacuation: no icon says more than the type does.
const typeIcons: Record<AlertSummary['type'], IconName> = {
  outage: 'alert-octagon',
  fault: 'tool',
  disruption: 'slash',
  other: 'bell',
};

export const alertIcon = ({ type, severity }: AlertSummary): IconName =>
  type === 'other' && severity === 'critical' ? 'alert-triangle' : typeIcons[type];

export const alertStatusTones: Record<AlertSummary['status'], Tone> = {
  active: 'muted',
  in_progress: 'brand',
  resolved: 'good',
};

export const severityFill = ({ severity, status }: AlertSummary): Fill =>
  severity === 'critical' && status !== 'resolved' ? 'alarm' : severity;
