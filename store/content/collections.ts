import { alertSchema, type Alert } from '@/lib/rules/alerts/alert';
import { currentAlerts, resolvedAlerts } from '@/lib/rules/alerts/listings';
import { eventSchema, type TownEvent } from '@/lib/rules/events/event';
import { pastEvents, upcomingEvents } from '@/lib/rules/events/listings';
import { allNews } from '@/lib/rules/news/listings';
import { newsItemSchema, type NewsItem } from '@/lib/rules/news/newsItem';
import { closedSurveys, openSurveys } from '@/lib/rules/surveys/listings';
import { surveySchema, type Survey } from '@/lib/rules/surveys/survey';
import { createSavedCollection } from '../collections/createCollection';
import type { CollectionState } from '../collections/state';

export type ContentState = {
  alerts: CollectionState<Alert>;
  events: CollectionState<TownEvent>;
  news: CollectionState<NewsItem>;
  surveys: CollectionState<Survey>;
};

export const alerts = createSavedCollection('alerts', () => ({
  schema: alertSchema,
  keptLists: [currentAlerts, resolvedAlerts],
}));
export const events = createSavedCollection('events', () => ({
  schema: eventSchema,
  keptLists: [upcomingEvents, pastEvents],
}));
export const news = createSavedCollection('news', () => ({ schema: newsItemSchema, keptLists: [allNews] }));
export const surveys = createSavedCollection('surveys', () => ({
  schema: surveySchema,
  keptLists: [openSurveys, closedSurveys],
}));
