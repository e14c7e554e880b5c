import type { ComponentType } from 'react';
import { AccessibilityScreen } from '../resident/AccessibilityScreen';
import { AlertScreen } from '../resident/AlertScreen';
import { EventScreen } from '../resident/EventScreen';
import { NewsItemScreen } from '../resident/NewsItemScreen';
import { NotFoundScreen } from '../resident/NotFoundScreen';
import { SurveyScreen } from '../resident/SurveyScreen';
import { SurveysScreen } from '../resident/SurveysScreen';
import { AlertsScreen } from '../tabs/AlertsScreen';
import { EventsScreen } from '../tabs/EventsScreen';
import { MoreScreen } from '../tabs/MoreScreen';
import { NewsScreen } from '../tabs/NewsScreen';
import type { LaterRouteName, RouteParams } from './routes';

export { Services } from '../Services';

// Functions, so that a screen's module runs only when that screen is first opened.
export const screens: Record<LaterRouteName, () => ComponentType<RouteParams>> = {
  events: () => EventsScreen,
  alerts: () => AlertsScreen,
  news: () => NewsScreen,
  more: () => MoreScreen,
  event: () => EventScreen,
  alert: () => AlertScreen,
  newsItem: () => NewsItemScreen,
  surveys: () => SurveysScreen,
  survey: () => SurveyScreen,
  accessibility: () => AccessibilityScreen,
  notFound: () => NotFoundScreen,
};
