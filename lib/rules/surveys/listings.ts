import { earliestFirst, latestFirst, type Listing } from '../listing';
import { isOpen, type SurveySummary } from './survey';

export const openSurveys: Listing<SurveySummary> = {
  key: 'surveys/open',
  includes: isOpen,
  compare: earliestFirst((survey) => survey.closesAt),
};

export const closedSurveys: Listing<SurveySummary> = {
  key: 'surveys/closed',
  includes: (survey, now) => !isOpen(survey, now),
  compare: latestFirst((survey) => survey.closesAt),
};
