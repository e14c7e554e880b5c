import type { Page, Timed } from '@/lib/rules/listing';
import { surveySchema, type Survey } from '@/lib/rules/surveys/survey';
import { cursor, fetchPage } from './pages';

const deadline = (survey: Survey): number => survey.closesAt;

export const fetchOpenSurveys = (after?: Survey): Promise<Timed<Page<Survey>>> =>
  fetchPage(surveySchema, 'open_surveys', cursor(after, deadline));

export const fetchClosedSurveys = (after?: Survey): Promise<Timed<Page<Survey>>> =>
  fetchPage(surveySchema, 'closed_surveys', cursor(after, deadline));

export const fetchSurvey = (id: string): Promise<Timed<Page<Survey>>> =>
  fetchPage(surveySchema, 'content_item', { topic: 'surveys', item_id: id });
