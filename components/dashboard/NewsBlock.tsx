import { memo, type ReactElement } from 'react';
import { useSaved } from '@/hooks/useSaved';
import { latestNews } from '@/lib/rules/news/listings';
import { news } from '@/store/content/collections';
import { NewsRow } from '../news/NewsRow';
import { RowsBlock } from './Block';

export const NewsBlock = memo(function NewsBlock(): ReactElement {
  const latest = useSaved(news, latestNews);
  return (
    <RowsBlock
      topic="news"
      rows={latest.map((item) => (
        <NewsRow key={item.id} item={item} />
      ))}
    />
  );
});
