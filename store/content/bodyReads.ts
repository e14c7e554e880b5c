import { fetchDeclaration } from '@/lib/queries/declaration';
import { fetchNewsBody } from '@/lib/queries/news';
import { latestNews } from '@/lib/rules/news/listings';
import type { Body } from '@/lib/rules/richText/body';
import { selectNow } from '../clock';
import type { Read } from '../reads/load';
import type { RootState } from '../types';
import { declarationArrived, newsBodyArrived } from './bodies';
import { news } from './collections';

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

export const declarationRead: Read<Body[]> = {
  key: 'declaration',
  fetch: fetchDeclaration,
  apply: (bodies) => (dispatch, getState) => {
    dispatch(declarationArrived({ bodies, checkedAt: selectNow(getState()) }));
  },
};
