import { DAY } from '@/constants/durations';
import { latestFirst, listed, type Listing } from '../listing';
import type { NewsItem } from './newsItem';

export const allNews: Listing<NewsItem> = {
  key: 'news/all',
  includes: () => true,
  compare: latestFirst((item) => item.publishedAt),
};

export const recentNews: Listing<NewsItem> = {
  ...allNews,
  key: 'news/recent',
  lapsesFromTheEnd: true,
  includes: (item, now) => item.publishedAt >= now - 7 * DAY,
};

export const latestNews = (items: NewsItem[], now: number): NewsItem[] => listed(allNews, items, now).slice(0, 3);
