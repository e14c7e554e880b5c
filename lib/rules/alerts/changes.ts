import { alertChangeTexts as texts, alertTexts } from '@/constants/texts/alerts';
import { placesOf } from '../streets/places';
import { momentLabel } from '../timeLabels';
import { severities, type TimelineEntry } from './alert';

type Changes = TimelineEntry['changes'];

function severitySentence({ from, to }: NonNullable<Changes['severity']>): string {
  const sentence = severities.indexOf(to) > severities.indexOf(from) ? texts.raised : texts.lowered;
  return sentence(alertTexts.severities[from], alertTexts.severities[to]);
}

function areaSentence({ from, to }: NonNullable<Changes['area']>): string {
  const [before, after] = [placesOf(from), placesOf(to)];
  const added = after.filter((place) => !before.includes(place));
  const isWider = added.length > 0 && before.every((place) => after.includes(place));
  return isWider ? texts.areaExtended(added.join(', ')) : texts.areaChanged(before.join(', '), after.join(', '));
}

function endSentence(from: string | null, to: string | null): string | null {
  if (to === null) return from && texts.endRemoved(from);
  return from === null ? texts.endSet(to) : texts.endMoved(from, to);
}

/** What one save changed, in sentences. Empty when it changed only the status or the note. */
export function changesText({ severity, area, startsAt, expectedEndAt: end }: Changes, now: number): string {
  const when = (time: number | null): string | null => (time === null ? null : momentLabel(time, now));
  return [
    severity && severitySentence(severity),
    area && areaSentence(area),
    startsAt && texts.startMoved(momentLabel(startsAt.from, now), momentLabel(startsAt.to, now)),
    end && endSentence(when(end.from), when(end.to)),
  ]
    .filter(Boolean)
    .join(' ');
}
