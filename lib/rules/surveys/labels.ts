import { surveyTexts } from '@/constants/texts/surveys';
import { dotted } from '../phrases';
import { datedMoment, timeLeftLabel } from '../timeLabels';
import { isOpen, type SurveySummary } from './survey';

export const surveyDeadline = (survey: SurveySummary, now: number): string =>
  isOpen(survey, now)
    ? dotted(surveyTexts.closesIn(timeLeftLabel(survey.closesAt, now)), datedMoment(survey.closesAt, now))
    : surveyTexts.closedOn(datedMoment(survey.closesAt, now));

export const surveyCaption = (survey: SurveySummary): string =>
  dotted(surveyTexts.kinds[survey.kind], surveyTexts.questions(survey.questionCount));
