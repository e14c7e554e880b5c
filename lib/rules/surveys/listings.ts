import { earliestFirst, latestFirst, type Listing } from '../listing';
import { isOpen, type Survey } from './survey';

export const openSurveys: Listing<Survey> = {
  key: 'surveys/open',
  includes: isOpen,
  compare: earliestFirst((survey) => survey.closesAt),
};

export const closedSurveys: Listing<Survey> = {
  key: 'surveys/closed',
  includes: (survey, now) => !isOpen(survey, now),
  compare: latestFirst((survey) => survey.closesAt),
};
