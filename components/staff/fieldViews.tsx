import { alertTexts } from '@/constants/texts/alerts';
import { eventTexts } from '@/constants/texts/events';
import { newsTexts } from '@/constants/texts/news';
import { questionTexts, staffTexts } from '@/constants/texts/staff';
import { surveyTexts } from '@/constants/texts/surveys';
import { dotted } from '@/lib/rules/phrases';
import type { DraftBody, Drafts } from '@/lib/rules/staff/drafts';
import type { Subject } from '@/lib/rules/staff/staffItem';
import type { Question } from '@/lib/rules/surveys/survey';
import { fullMoment } from '@/lib/rules/timeLabels';
import type { FieldView } from '../form/MergeChoices';
import { TownPicture } from '../ui/TownPicture';

const { fields, switched } = staffTexts;

const named = (label: string, names: Record<string, string>): FieldView => ({
  label,
  show: (value: string) => names[value] ?? value,
});
const time = (label: string): FieldView => ({
  label,
  show: (value: number | null) => (value ? fullMoment(value) : ''),
});
const toggle = (label: string): FieldView => ({ label, show: (isOn) => (isOn ? switched.on : switched.off) });

const picture: FieldView = {
  label: fields.picture,
  show: (key: string | null) =>
    key ? <TownPicture pictureKey={key} label={fields.picture} shape="cover" icon="image" tone="muted" /> : '',
};

const questionLines = ({ text, type, required, options }: Question, index: number): string =>
  [`${index + 1}. ${text}`, dotted(questionTexts.types[type], required && surveyTexts.required), ...options].join('\n');

const status = named(fields.status, staffTexts.statuses);
const title = { label: fields.title };
const description = { label: fields.description };
const body: FieldView = { label: fields.body, show: ({ text }: DraftBody) => text };

/** How each field reads when two versions of it are compared. */
export const fieldViews: { [Kind in Subject]: Record<keyof Drafts[Kind], FieldView> } = {
  alerts: {
    status,
    title,
    description,
    severity: named(fields.severity, alertTexts.severities),
    type: named(fields.type, alertTexts.types),
    area: { label: alertTexts.facts.area },
    startsAt: time(alertTexts.facts.start),
    expectedEndAt: time(alertTexts.facts.end),
    note: { label: fields.note },
    notify: toggle(fields.notify),
  },
  events: {
    status,
    title,
    description,
    category: named(eventTexts.categoryLabel, eventTexts.categories),
    venue: { label: eventTexts.facts.venue },
    startsAt: time(eventTexts.facts.start),
    endsAt: time(eventTexts.facts.end),
    imageKey: picture,
  },
  news: { status, title, body, kind: named(fields.kind, newsTexts.kinds), coverKey: picture },
  surveys: {
    status,
    title,
    description,
    kind: named(fields.kind, surveyTexts.kinds),
    opensAt: time(fields.opensAt),
    closesAt: time(fields.closesAt),
    resultsPublic: toggle(fields.resultsPublic),
    questions: { label: fields.questions, show: (questions: Question[]) => questions.map(questionLines).join('\n\n') },
  },
  pages: { status, body },
};
