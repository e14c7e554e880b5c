import * as v from 'valibot';
import { digest, instant } from '../values';

export const surveyKinds = ['survey', 'consultation'] as const;
const questionTypes = ['single', 'multi', 'scale', 'text'] as const;

export const questionSchema = v.object({
  id: v.string(),
  type: v.picklist(questionTypes),
  text: v.string(),
  options: v.array(v.string()),
  required: v.boolean(),
});

export const surveySummarySchema = v.object({
  id: v.string(),
  digest,
  title: v.string(),
  kind: v.fallback(v.picklist(surveyKinds), 'survey'),
  opensAt: instant,
  closesAt: instant,
  status: v.picklist(['open', 'closed']),
  resultsPublic: v.boolean(),
  publishedAt: instant,
  updatedAt: instant,
  questionCount: v.number(),
});

export const surveySchema = v.object({
  ...surveySummarySchema.entries,
  description: v.string(),
  questions: v.array(questionSchema),
});

export type Question = v.InferOutput<typeof questionSchema>;
export type Survey = v.InferOutput<typeof surveySchema>;
export type SurveySummary = v.InferOutput<typeof surveySummarySchema>;

export const hasOptions = (type: Question['type']): boolean => type === 'single' || type === 'multi';

/** The server sends no survey before it opens, so only the deadline is left to check. */
export const isOpen = (survey: SurveySummary, now: number): boolean =>
  survey.status === 'open' && now <= survey.closesAt;
