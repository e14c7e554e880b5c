import { counted } from './numbers';

export const timeTexts = {
  today: 'today',
  tomorrow: 'tomorrow',
  yesterday: 'yesterday',
  justNow: 'just now',
  minutes: (count: number): string => counted(count, 'minute'),
  hours: (count: number): string => counted(count, 'hour'),
  days: (count: number): string => counted(count, 'day'),
  ago: (span: string): string => `${span} ago`,
};
