import type * as v from 'valibot';
import { DAY, HOUR, MINUTE } from '@/constants/durations';
import { alertTexts } from '@/constants/texts/alerts';
import { eventTexts } from '@/constants/texts/events';
import { moreTexts } from '@/constants/texts/more';
import { newsTexts } from '@/constants/texts/news';
import { staffTexts } from '@/constants/texts/staff';
import { surveyTexts } from '@/constants/texts/surveys';
import { dotted } from '../phrases';
import { fullMoment } from '../timeLabels';
import { alertDraft, eventDraft, newsDraft, pageDraft, surveyDraft, type Draft } from './drafts';
import type { ContentStatus, Subject } from './staffItem';

/** All that differs between the things an editor edits, apart from their fields on screen. */
type Kind<Fields = Draft> = {
  schema: v.GenericSchema<unknown, Fields>;
  blank(now: number): Fields;
  /** What the editor confirms before publishing. */
  summary(draft: Fields): string[];
  live: ContentStatus;
};

const kind = <Fields extends Draft>(definition: Kind<Fields>): Kind => definition;

const roundedDown = (time: number, step: number): number => time - (time % step);
const spelledOut = (name: string, time: number): string => `${name}: ${fullMoment(time)}`;
const untitled = { title: '', description: '' };

export const kinds: Record<Subject, Kind> = {
  alerts: kind({
    schema: alertDraft,
    live: 'active',
    blank: (now) =>
      ({
        ...untitled,
        type: 'outage',
        severity: 'warning',
        area: '',
        startsAt: roundedDown(now, MINUTE),
        expectedEndAt: null,
      }) as const,
    summary: ({ title, severity, area, startsAt, expectedEndAt }) => [
      dotted(title, alertTexts.severities[severity], area),
      spelledOut(alertTexts.facts.start, startsAt),
      expectedEndAt === null ? alertTexts.endUnknown : spelledOut(alertTexts.facts.end, expectedEndAt),
    ],
  }),
  events: kind({
    schema: eventDraft,
    live: 'published',
    blank: (now) => {
      const startsAt = roundedDown(now + DAY, HOUR);
      return {
        ...untitled,
        category: 'cultural',
        venue: '',
        startsAt,
        endsAt: startsAt + 2 * HOUR,
        imageKey: null,
      } as const;
    },
    summary: ({ title, venue, startsAt, endsAt }) => [
      dotted(title, venue),
      spelledOut(eventTexts.facts.start, startsAt),
      spelledOut(eventTexts.facts.end, endsAt),
    ],
  }),
  news: kind({
    schema: newsDraft,
    live: 'published',
    blank: () => ({ title: '', kind: 'news', bodySource: '', coverKey: null }) as const,
    summary: (draft) => [dotted(draft.title, newsTexts.kinds[draft.kind])],
  }),
  surveys: kind({
    schema: surveyDraft,
    live: 'open',
    blank: (now) => ({
      ...untitled,
      kind: 'survey' as const,
      opensAt: roundedDown(now, MINUTE),
      closesAt: roundedDown(now + 14 * DAY, HOUR),
      resultsPublic: false,
      questions: [],
    }),
    summary: ({ title, questions, opensAt, closesAt }) => [
      dotted(title, surveyTexts.questions(questions.length)),
      spelledOut(staffTexts.fields.opensAt, opensAt),
      spelledOut(staffTexts.fields.closesAt, closesAt),
    ],
  }),
  pages: kind({
    schema: pageDraft,
    live: 'published',
    blank: () => ({ bodySource: '' }),
    summary: () => [moreTexts.declaration],
  }),
};
