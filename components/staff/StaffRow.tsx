import { memo, type ReactElement } from 'react';
import { links } from '@/constants/links';
import { alertTexts } from '@/constants/texts/alerts';
import { staffTexts } from '@/constants/texts/staff';
import { useClock } from '@/hooks/useClock';
import { spoken } from '@/lib/rules/phrases';
import { isOverdue, shownStatus, staffCaption } from '@/lib/rules/staff/labels';
import type { StaffItem } from '@/lib/rules/staff/staffItem';
import { topicLook } from '../topicLook';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';
import type { Fill, Tone } from '../ui/tones';

const tones: Record<keyof typeof staffTexts.statuses, Tone> = {
  draft: 'warning',
  published: 'good',
  active: 'good',
  in_progress: 'good',
  open: 'good',
  scheduled: 'info',
  archived: 'muted',
  resolved: 'muted',
  closed: 'muted',
};

function pillsOf(item: StaffItem, now: number): { text: string; fill: Fill }[] {
  const status = shownStatus(item, now);
  const { severity } = item;
  const isAlarm = severity === 'critical' && item.liveOrder !== null;
  return [
    { text: staffTexts.statuses[status], fill: tones[status] },
    ...(severity ? [{ text: alertTexts.severities[severity], fill: isAlarm ? 'alarm' : severity } as const] : []),
    ...(isOverdue(item, now) ? [{ text: staffTexts.overdue, fill: 'critical' } as const] : []),
  ];
}

export const StaffRow = memo(function StaffRow({ item }: { item: StaffItem }): ReactElement {
  const { pills, caption } = useClock((now) => ({ pills: pillsOf(item, now), caption: staffCaption(item, now) }));
  return (
    <Row
      link={links.staffEditor(item.topic, item.id)}
      label={spoken(item.title, ...pills.map(({ text }) => text), caption)}
      leading={<Tile {...topicLook[item.topic]} />}
      pills={pills.map((pill) => (
        <Pill key={pill.text} {...pill} />
      ))}
      title={item.title}
      caption={caption}
      captionLines={2}
    />
  );
});
