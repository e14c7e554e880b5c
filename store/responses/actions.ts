import isEqual from 'fast-deep-equal';
import { fetchMyResponses, sendResponse } from '@/lib/queries/responses';
import { asFailure } from '@/lib/rules/failure';
import { myResponses, type Answers, type SurveyResponse } from '@/lib/rules/surveys/answers';
import { itemRead, writeItem, type ItemSource } from '../core/collections/items';
import type { ListSource } from '../core/collections/lists';
import { reload } from '../core/reads/load';
import { surveySource } from '../surveys/sources';
import type { Thunk } from '../types';
import { responses } from './slice';

export const myResponseList = (ownerId: string): ListSource<SurveyResponse> => ({
  collection: responses,
  listing: myResponses,
  ownerId,
  fetch: () => fetchMyResponses(ownerId),
});

export const myResponseSource = (ownerId: string): ItemSource<SurveyResponse> => ({
  collection: responses,
  ownerId,
  fetch: (surveyId) => fetchMyResponses(ownerId, surveyId),
});

/** Resolves to whether these are the answers that count, and not others given earlier. */
export const respond =
  (userId: string, surveyId: string, answers: Answers): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    const counted = await dispatch(
      writeItem(myResponseSource(userId), surveyId, () => sendResponse(userId, surveyId, answers)),
    ).catch((error) => {
      if (asFailure(error).reason === 'survey_closed') void dispatch(reload(itemRead(surveySource, surveyId)));
      throw error;
    });
    return isEqual(Object.fromEntries(counted?.answers ?? []), answers);
  };
