import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { links } from '@/constants/links';
import { commonTexts } from '@/constants/texts/common';
import { eventTexts } from '@/constants/texts/events';
import { useClock } from '@/hooks/useClock';
import { useMark } from '@/hooks/useMark';
import type { EventSummary } from '@/lib/rules/events/event';
import { eventTiming, isOnNow, isOver } from '@/lib/rules/events/labels';
import { dotted, spoken } from '@/lib/rules/phrases';
import { eventRevision } from '@/lib/rules/revisions';
import { monthAndDay } from '@/lib/rules/timeLabels';
import { TownPicture } from '../ui/TownPicture';
import { MarkDot, Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

function DateTile({ time }: { time: number }): ReactElement {
  const { month, day } = monthAndDay(time);
  return (
    <View className="min-h-12 min-w-11 items-center justify-center rounded-tile bg-festive-wash px-1">
      <Text size="pill" colour="festive" strong className="uppercase">
        {month}
      </Text>
      <Text size="subtitle" colour="festive" strong>
        {day}
      </Text>
    </View>
  );
}

type Props = { event: EventSummary; hasThumbnail?: boolean };

export const EventRow = memo(function EventRow({ event, hasThumbnail }: Props): ReactElement {
  const { timing, isOn, hasEnded } = useClock((now) => ({
    timing: eventTiming(event, now),
    isOn: isOnNow(event, now),
    hasEnded: isOver(event, now),
  }));
  const unread = useMark(eventRevision(event));
  const mark = hasEnded ? null : unread;
  return (
    <Row
      link={links.event(event.id)}
      label={spoken(mark && commonTexts.marks[mark], event.title, isOn && eventTexts.onNow, timing, event.venue)}
      leading={<DateTile time={event.startsAt} />}
      pills={
        (isOn || mark) && (
          <>
            {isOn && <Pill text={eventTexts.onNow} fill="good" />}
            {mark && <MarkDot mark={mark} />}
          </>
        )
      }
      title={event.title}
      caption={dotted(timing, event.venue)}
      trailing={
        hasThumbnail && <TownPicture pictureKey={event.imageKey} shape="thumbnail" icon="calendar" tone="muted" />
      }
    />
  );
});
