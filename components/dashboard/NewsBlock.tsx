import { memo, type ReactElement } from 'react';
import { useCollection } from '@/hooks/useCollection';
import { latestNews } from '@/lib/rules/news/listings';
import { news } from '@/store/news/slice';
import { NewsRow } from '../news/NewsRow';
import { RowsBlock } from './Block';

export const NewsBlock = memo(function NewsBlock(): ReactElement {
  const latest = useCollection(news, latestNews);
  return (
    <RowsBlock
      topic="news"
      rows={latest.map((item) => (
        <NewsRow key={item.id} item={item} />
      ))}
    />
  );
});
