import * as v from 'valibot';
import { limits } from '@/constants/limits';
import { questionTexts, staffTexts } from '@/constants/texts/staff';
import { alertTypes, severities, timelineEntrySchema, type TimelineEntry } from '../alerts/alert';
import { eventCategories } from '../events/event';
import { newsKinds } from '../news/newsItem';
import { hasOptions, questionSchema, surveyKinds } from '../surveys/survey';
import { trimmed, typedText } from '../typedText';
import { instant } from '../values';
import { contentStatus, type Editable, type Subject } from './staffItem';

export type DraftBody = { text: string; isHtml: boolean };

const title = typedText(1, limits.title);
const description = typedText(0, limits.description);
const status = contentStatus;
const pictureKey = v.nullable(v.string());
const time = v.message(instant, staffTexts.badTime);

/** An imported text stays HTML, since plain text cannot hold all that HTML can. */
const body = (shortest: number): v.GenericSchema<unknown, DraftBody> =>
  v.object({ text: typedText(shortest, limits.body), isHtml: v.boolean() });

const inOrder = <Fields extends Record<string, unknown>>(
  schema: v.GenericSchema<unknown, Fields>,
  start: keyof Fields,
  end: keyof Fields,
): v.GenericSchema<unknown, Fields> =>
  v.pipe(
    schema,
    v.forward(
      v.check(
        (fields) => fields[end] === null || Number(fields[end]) >= Number(fields[start]),
        staffTexts.endBeforeStart,
      ),
      [end] as never,
    ),
  );

const questionDraft = v.pipe(
  questionSchema,
  v.transform((question) => ({
    ...question,
    options: hasOptions(question.type) ? question.options.filter(trimmed) : [],
  })),
  v.object({
    ...questionSchema.entries,
    text: typedText(1, limits.question),
    options: v.pipe(
      v.array(typedText(1, limits.option)),
      v.maxLength(limits.options, questionTexts.tooManyOptions),
      v.check(
        (options) => new Set(options.map((option) => option.normalize())).size === options.length,
        questionTexts.repeatedOption,
      ),
    ),
  }),
);

const alertDraft = inOrder(
  v.object({
    status,
    title,
    type: v.picklist(alertTypes),
    severity: v.picklist(severities),
    area: typedText(1, limits.area),
    description,
    startsAt: time,
    expectedEndAt: v.nullable(time),
    note: v.optional(typedText(0, limits.note), ''),
    /** Null until the editor has chosen. */
    notify: v.optional(v.nullable(v.boolean()), null),
  }),
  'startsAt',
  'expectedEndAt',
);

const eventDraft = inOrder(
  v.object({
    status,
    title,
    category: v.picklist(eventCategories),
    venue: typedText(1, limits.place),
    description,
    startsAt: time,
    endsAt: time,
    imageKey: pictureKey,
  }),
  'startsAt',
  'endsAt',
);

// A draft may be empty. The database refuses to publish one.
const newsDraft = v.object({ status, title, kind: v.picklist(newsKinds), body: body(0), coverKey: pictureKey });

const surveyDraft = inOrder(
  v.object({
    status,
    title,
    kind: v.picklist(surveyKinds),
    description,
    opensAt: time,
    closesAt: time,
    resultsPublic: v.boolean(),
    questions: v.pipe(v.array(questionDraft), v.maxLength(limits.questions, questionTexts.tooMany)),
  }),
  'opensAt',
  'closesAt',
);

const schemas = {
  alerts: alertDraft,
  events: eventDraft,
  news: newsDraft,
  surveys: surveyDraft,
  pages: v.object({ status, body: body(1) }),
};

/** What each kind's form holds. */
export type Drafts = { [Kind in Subject]: v.InferOutput<(typeof schemas)[Kind]> };
export type Draft = Drafts[Subject];

export const draftSchemas: { [Kind in Subject]: v.GenericSchema<unknown, Drafts[Kind]> } = schemas;

/** Also for an item that the form would refuse, as an imported one may be: the form then says what to mend. */
export const draftOf = <Kind extends Subject>(subject: Kind, saved: object): Drafts[Kind] =>
  v.safeParse(draftSchemas[subject], saved).output as Drafts[Kind];

export const alertTimelineOf = ({ timeline = [] }: Editable): TimelineEntry[] =>
  v.parse(v.array(timelineEntrySchema), timeline);

/** The switch starts on for a critical alert, and off for others. */
export const notifies = ({ notify }: Pick<Drafts['alerts'], 'notify'>, saved: Drafts['alerts'] | undefined): boolean =>
  notify ?? (saved?.severity === 'critical' && saved.status !== 'resolved');
