import * as v from 'valibot';
import { instant } from '../values';

export const surveyKinds = ['survey', 'consultation'] as const;
const questionTypes = ['single', 'multi', 'scale', 'text'] as const;

export const questionSchema = v.object({
  id: v.string(),
  type: v.picklist(questionTypes),
  text: v.string(),
  options: v.array(v.string()),
  required: v.boolean(),
});

const sentSurveySchema = v.object({
  id: v.string(),
  title: v.string(),
  kind: v.fallback(v.picklist(surveyKinds), 'survey'),
  description: v.string(),
  opensAt: instant,
  closesAt: instant,
  status: v.picklist(['open', 'closed']),
  resultsPublic: v.boolean(),
  publishedAt: v.nullish(instant, 0),
  updatedAt: v.optional(instant, 0),
  questions: v.array(questionSchema),
});

export const surveySchema = v.pipe(
  sentSurveySchema,
  v.transform((survey) => ({ ...survey, questionCount: survey.questions.length })),
);

export type Question = v.InferOutput<typeof questionSchema>;
export type Survey = v.InferOutput<typeof surveySchema>;
export type SurveySummary = Omit<Survey, 'description' | 'questions'>;

export const hasOptions = (type: Question['type']): boolean => type === 'single' || type === 'multi';

/** The server sends no survey before it opens, so only the deadline is left to check. */
export const isOpen = (survey: SurveySummary, now: number): boolean =>
  survey.status === 'open' && now <= survey.closesAt;
