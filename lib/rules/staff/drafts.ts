import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { limits } from '@/constants/limits';
import { questionTexts, staffTexts } from '@/constants/texts/staff';
import { alertTypes, severities } from '../alerts/alert';
import { eventCategories } from '../events/event';
import { newsKinds } from '../news/newsItem';
import { hasOptions, questionSchema, surveyKinds } from '../surveys/survey';
import { trimmed, typedText } from '../typedText';
import { instant } from '../values';

export type Draft = Record<string, unknown>;

const title = typedText(1, limits.title);
const place = typedText(1, limits.place);
const description = typedText(0, limits.description);
const bodySource = typedText(0, limits.body);
const pictureKey = v.nullable(v.string());
const time = v.message(instant, staffTexts.badTime);

const inOrder = <Fields extends Draft>(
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

export const alertDraft = inOrder(
  v.object({
    title,
    type: v.picklist(alertTypes),
    severity: v.picklist(severities),
    area: place,
    description,
    startsAt: time,
    expectedEndAt: v.nullable(time),
  }),
  'startsAt',
  'expectedEndAt',
);

export const eventDraft = inOrder(
  v.object({
    title,
    category: v.picklist(eventCategories),
    venue: place,
    description,
    startsAt: time,
    endsAt: time,
    imageKey: pictureKey,
  }),
  'startsAt',
  'endsAt',
);

export const newsDraft = v.object({ title, kind: v.picklist(newsKinds), bodySource, coverKey: pictureKey });

export const surveyDraft = inOrder(
  v.object({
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

export const pageDraft = v.object({ bodySource });

/** Only these are saved, so an edit does not undo someone else's change to another field. */
export const changedFields = (before: Draft | undefined, after: Draft): Draft =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => !before || !isEqual(before[name], value)));
