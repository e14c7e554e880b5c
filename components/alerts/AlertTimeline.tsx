import type { ReactElement } from 'react';
import { alertTexts } from '@/constants/texts/alerts';
import { useClock } from '@/hooks/useClock';
import type { TimelineEntry } from '@/lib/rules/alerts/alert';
import { changesText } from '@/lib/rules/alerts/changes';
import { Timeline } from '../ui/Timeline';
import { alertStatusTones } from './look';

/** Takes the entries oldest first. */
export function AlertTimeline({ timeline }: { timeline: TimelineEntry[] }): ReactElement {
  const entries = useClock((now) =>
    timeline.map(({ at, status, note, changes }) => ({
      at,
      status: alertTexts.statuses[status],
      tone: alertStatusTones[status],
      text: note,
      detail: changesText(changes, now),
    })),
  );
  return <Timeline title={alertTexts.timeline} entries={entries} />;
}
