import * as v from 'valibot';
import type { Page, Timed } from '@/lib/rules/listing';
import { newsItemSchema, type NewsItem } from '@/lib/rules/news/newsItem';
import { bodySchema, type Body } from '@/lib/rules/richText/body';
import { queryPublic } from './clients/publicClient';
import { cursor, fetchPage } from './pages';

export const fetchNews = (after?: NewsItem): Promise<Timed<Page<NewsItem>>> =>
  fetchPage(
    newsItemSchema,
    'latest_news',
    cursor(after, (item) => item.publishedAt),
  );

export const fetchNewsItem = (id: string): Promise<Timed<Page<NewsItem>>> =>
  fetchPage(newsItemSchema, 'content_item', { topic: 'news', item_id: id });

/** Empty when the item has been withdrawn. */
export const fetchNewsBody = (id: string): Promise<Body[]> =>
  queryPublic(v.array(bodySchema), (client) =>
    client.from('news_items').select('id, body_html, updated_at').eq('id', id),
  );
