import { fetchAlert, fetchCurrentAlerts, fetchResolvedAlerts } from '@/lib/queries/alerts';
import { fetchEvent, fetchEvents } from '@/lib/queries/events';
import { fetchNews, fetchNewsItem } from '@/lib/queries/news';
import { fetchResults } from '@/lib/queries/responses';
import { fetchClosedSurveys, fetchOpenSurveys, fetchSurvey } from '@/lib/queries/surveys';
import { currentAlerts, resolvedAlerts } from '@/lib/rules/alerts/listings';
import type { CategoryFilter, Period, TownEvent } from '@/lib/rules/events/event';
import { eventListing } from '@/lib/rules/events/listings';
import { allNews } from '@/lib/rules/news/listings';
import { closedSurveys, openSurveys } from '@/lib/rules/surveys/listings';
import type { ListSource } from '../collections/lists';
import { alerts, events, news, surveys } from './collections';
import { results } from './results';

export const alertSource = { collection: alerts, fetch: fetchAlert };
export const eventSource = { collection: events, fetch: fetchEvent };
export const newsItemSource = { collection: news, fetch: fetchNewsItem };
export const surveySource = { collection: surveys, fetch: fetchSurvey };

export const resultsSource = { collection: results, fetch: fetchResults };

export const alertLists = {
  current: { collection: alerts, listing: currentAlerts, fetch: fetchCurrentAlerts },
  resolved: { collection: alerts, listing: resolvedAlerts, fetch: fetchResolvedAlerts },
};

export const eventList = (period: Period, category: CategoryFilter): ListSource<TownEvent> => ({
  collection: events,
  listing: eventListing(period, category),
  fetch: (after) => fetchEvents(period, category, after),
});

export const newsList = { collection: news, listing: allNews, fetch: fetchNews };

export const surveyLists = {
  open: { collection: surveys, listing: openSurveys, fetch: fetchOpenSurveys },
  closed: { collection: surveys, listing: closedSurveys, fetch: fetchClosedSurveys },
};
