import { memo, type ReactElement } from 'react';
import { links } from '@/constants/links';
import { staffTexts } from '@/constants/texts/staff';
import { useClock } from '@/hooks/useClock';
import { spoken } from '@/lib/rules/phrases';
import type { ContentStatus, StaffItem } from '@/lib/rules/staff/staffItem';
import { ageLabel } from '@/lib/rules/timeLabels';
import { topicLook } from '../topicLook';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';
import type { Tone } from '../ui/tones';

const tones: Record<ContentStatus, Tone> = {
  draft: 'warning',
  published: 'good',
  active: 'good',
  in_progress: 'good',
  open: 'good',
  archived: 'muted',
  resolved: 'muted',
  closed: 'muted',
};

export const StaffRow = memo(function StaffRow({ item }: { item: StaffItem }): ReactElement {
  const caption = useClock((now) => staffTexts.changed(ageLabel(item.updatedAt, now)));
  const status = staffTexts.statuses[item.status];
  return (
    <Row
      link={links.staffEditor(item.topic, item.id)}
      label={spoken(item.title, status, caption)}
      leading={<Tile {...topicLook[item.topic]} />}
      pills={<Pill text={status} fill={tones[item.status]} />}
      title={item.title}
      caption={caption}
    />
  );
});
