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

export const surveySchema = v.object({
  id: v.string(),
  title: v.string(),
  kind: v.fallback(v.picklist(surveyKinds), 'survey'),
  description: v.string(),
  opensAt: instant,
  closesAt: instant,
  status: v.picklist(['open', 'closed']),
  resultsPublic: v.boolean(),
  questions: v.array(questionSchema),
});

export type Question = v.InferOutput<typeof questionSchema>;
export type Survey = v.InferOutput<typeof surveySchema>;

export const hasOptions = (type: Question['type']): boolean => type === 'single' || type === 'multi';

/** The server sends no survey before it opens, so only the deadline is left to check. */
export const isOpen = (survey: Survey, now: number): boolean => survey.status === 'open' && now <= survey.closesAt;
