import { DAY, HOUR, MINUTE } from '@/constants/durations';
import { alertTexts } from '@/constants/texts/alerts';
import { newsTexts } from '@/constants/texts/news';
import { pageTexts } from '@/constants/texts/pages';
import { alertUpdateTexts, staffTexts } from '@/constants/texts/staff';
import { surveyTexts } from '@/constants/texts/surveys';
import { fullEventTiming, isOver } from '../events/labels';
import { dotted } from '../phrases';
import type { PageSlug } from '../staticPages';
import { fullMoment } from '../timeLabels';
import type { Drafts } from './drafts';
import type { ContentStatus, Subject } from './staffItem';

type Context = { id?: string; now: number };

type Kind<Fields> = {
  blank: (now: number) => Fields;
  /** What the editor confirms before publishing. */
  summary: (draft: Fields, context: Context) => string[];
  live: ContentStatus;
};

const roundedDown = (time: number, step: number): number => time - (time % step);
const spelledOut = (name: string, time: number): string => `${name}: ${fullMoment(time)}`;
const untitled = { status: 'draft', title: '' } as const;
const body = { text: '', isHtml: false };

export const kinds: { [Name in Subject]: Kind<Drafts[Name]> } = {
  alerts: {
    live: 'active',
    blank: (now) => ({
      ...untitled,
      type: 'outage',
      severity: 'warning',
      area: '',
      description: '',
      startsAt: roundedDown(now, MINUTE),
      expectedEndAt: null,
      note: '',
      notify: null,
    }),
    summary: ({ title, severity, area, startsAt, expectedEndAt }) => [
      dotted(title, alertTexts.severities[severity], area),
      spelledOut(alertTexts.facts.start, startsAt),
      expectedEndAt === null ? alertTexts.endUnknown : spelledOut(alertTexts.facts.end, expectedEndAt),
    ],
  },
  events: {
    live: 'published',
    blank: (now) => {
      const startsAt = roundedDown(now + DAY, HOUR);
      return {
        ...untitled,
        category: 'cultural',
        venue: '',
        description: '',
        startsAt,
        endsAt: startsAt + 2 * HOUR,
        imageKey: null,
      };
    },
    summary: (event, { now }) => [
      ...(isOver(event, now) ? [staffTexts.eventOver, ''] : []),
      dotted(event.title, event.venue),
      fullEventTiming(event),
    ],
  },
  news: {
    live: 'published',
    blank: () => ({ ...untitled, kind: 'news', body, coverKey: null }),
    summary: ({ title, kind }) => [dotted(title, newsTexts.kinds[kind])],
  },
  surveys: {
    live: 'open',
    blank: (now) => ({
      ...untitled,
      kind: 'survey',
      description: '',
      opensAt: roundedDown(now, MINUTE),
      closesAt: roundedDown(now + 14 * DAY, HOUR),
      resultsPublic: false,
      questions: [],
    }),
    // Every question, since a colleague may have added one further up the form, and an open survey is locked.
    summary: ({ title, questions, opensAt, closesAt }) => [
      dotted(title, surveyTexts.questions(questions.length)),
      spelledOut(staffTexts.fields.opensAt, opensAt),
      spelledOut(staffTexts.fields.closesAt, closesAt),
      '',
      ...questions.map(({ text }, index) => `${index + 1}. ${text}`),
    ],
  },
  // A page has no drafts: saving it is publishing it.
  pages: {
    live: 'published',
    blank: () => ({ status: 'published', body }),
    summary: (_page, { id }) => [pageTexts.titles[id as PageSlug]],
  },
};

export const publishingSummary = <Name extends Subject>(subject: Name, draft: Drafts[Name], context: Context): string =>
  kinds[subject].summary(draft, context).join('\n');

export const resolvingSummary = (note: string): string =>
  `${alertUpdateTexts.resolvingEffect}\n\n${note ? alertUpdateTexts.closingNote(note) : alertUpdateTexts.noClosingNote}`;
