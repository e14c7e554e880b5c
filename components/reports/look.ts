import type { Report } from '@/lib/rules/reports/report';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tones';

export const reportIcons: Record<Report['category'], IconName> = {
  road: 'truck',
  lighting: 'sun',
  waste: 'trash-2',
  greenery: 'feather',
  other: 'help-circle',
};

export const reportStatusTones: Record<Report['status'], Tone> = {
  submitted: 'muted',
  accepted: 'info',
  in_progress: 'brand',
  resolved: 'good',
  rejected: 'critical',
};
