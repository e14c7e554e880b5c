import { fetchNews, fetchNewsBody, fetchNewsItem } from '@/lib/queries/news';
import { allNews, latestNews } from '@/lib/rules/news/listings';
import type { Body } from '@/lib/rules/richText/body';
import { selectNow } from '../core/clock';
import type { Read } from '../core/reads/load';
import { news, newsBodyArrived } from './slice';
import type { RootState } from '../types';

export const newsItemSource = { collection: news, fetch: fetchNewsItem };

export const newsList = { collection: news, listing: allNews, fetch: fetchNews };

export const selectNewsBody = (state: RootState, id: string): Body | undefined =>
  state.newsBodies.bodies.find((body) => body.id === id);

export function selectIsNewsBodyNeeded(state: RootState, id: string): boolean {
  const body = selectNewsBody(state, id);
  return !body || body.updatedAt < (state.news.items[id]?.updatedAt ?? 0);
}

export const selectDashboardNewsIds = (state: RootState): string[] =>
  latestNews(Object.values(state.news.items), selectNow(state)).map(({ id }) => id);

export const newsBodyRead = (id: string): Read<Body[]> => ({
  key: `newsBodies/${id}`,
  fetch: () => fetchNewsBody(id),
  apply:
    ([body]) =>
    (dispatch, getState) => {
      if (body) dispatch(newsBodyArrived({ body, pinnedIds: selectDashboardNewsIds(getState()) }));
      else dispatch(news.delivered({ serverTime: selectNow(getState()), items: [], goneId: id }));
    },
});
