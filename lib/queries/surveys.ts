import * as v from 'valibot';
import type { Page, Timed } from '@/lib/rules/listing';
import { resultsSchema } from '@/lib/rules/surveys/results';
import { surveySchema, type Survey, type SurveySummary } from '@/lib/rules/surveys/survey';
import { cursor, fetchPage } from './pages';

const closedSurveySchema = v.object({ ...surveySchema.entries, results: v.fallback(v.nullable(resultsSchema), null) });

export type ClosedSurvey = v.InferOutput<typeof closedSurveySchema>;

const deadline = (survey: SurveySummary): number => survey.closesAt;

export const fetchOpenSurveys = (after?: SurveySummary): Promise<Timed<Page<Survey>>> =>
  fetchPage(surveySchema, 'open_surveys', cursor(after, deadline));

/** Each comes with its public results, once the server has counted them. */
export const fetchClosedSurveys = (after?: SurveySummary): Promise<Timed<Page<ClosedSurvey>>> =>
  fetchPage(closedSurveySchema, 'closed_surveys', cursor(after, deadline));

export const fetchSurvey = (id: string): Promise<Timed<Page<Survey>>> =>
  fetchPage(surveySchema, 'content_item', { topic: 'surveys', item_id: id });
