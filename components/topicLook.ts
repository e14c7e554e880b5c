import type { Topic } from '@/lib/rules/topics';
import type { IconName } from './ui/Icon';
import type { Tone } from './ui/tones';

export const topicLook: Record<Topic, { icon: IconName; fill: Tone }> = {
  alerts: { icon: 'alert-triangle', fill: 'critical' },
  events: { icon: 'calendar', fill: 'festive' },
  news: { icon: 'file-text', fill: 'info' },
  surveys: { icon: 'bar-chart-2', fill: 'good' },
};
