import { fetchStaticPage } from '@/lib/queries/staticPages';
import type { Body } from '@/lib/rules/richText/body';
import type { PageSlug } from '@/lib/rules/staticPages';
import { selectNow } from '../core/clock';
import type { Read } from '../core/reads/load';
import { pageArrived } from './slice';

export const staticPageRead = (slug: PageSlug): Read<Body[]> => ({
  key: `pages/${slug}`,
  fetch: () => fetchStaticPage(slug),
  apply:
    ([body = null]) =>
    (dispatch, getState) => {
      dispatch(pageArrived({ slug, body, checkedAt: selectNow(getState()) }));
    },
});
