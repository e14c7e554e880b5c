import type { Page, Timed } from '@/lib/rules/listing';
import { responseSchema, type Answers, type SurveyResponse } from '@/lib/rules/surveys/answers';
import { commentSchema, resultsSchema, type Comment, type Results } from '@/lib/rules/surveys/results';
import { queryAs } from './clients/privateClient';
import { fetchPage } from './pages';

export const fetchMyResponses = (userId: string, surveyId?: string): Promise<Timed<Page<SurveyResponse>>> =>
  fetchPage(responseSchema, 'my_responses', { only_survey: surveyId }, queryAs(userId));

/** Returns the response that counts, which is an earlier one if there was one. */
export const sendResponse = (
  userId: string,
  surveyId: string,
  answers: Answers,
): Promise<Timed<Page<SurveyResponse>>> =>
  fetchPage(responseSchema, 'submit_response', { survey: surveyId, given_answers: answers }, queryAs(userId));

/** As an editor, also those that are not public, or not yet. */
export const fetchResults = (surveyId: string, editorId?: string): Promise<Timed<Page<Results>>> =>
  fetchPage(resultsSchema, 'survey_results', { survey: surveyId }, editorId ? queryAs(editorId) : undefined);

export const fetchComments = (editorId: string, surveyId: string, after?: Comment): Promise<Timed<Page<Comment>>> =>
  fetchPage(commentSchema, 'survey_comments', { survey: surveyId, after_id: after?.id }, queryAs(editorId));
