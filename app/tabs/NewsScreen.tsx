import type { ReactElement } from 'react';
import { NewsRow } from '@/components/news/NewsRow';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { newsTexts } from '@/constants/texts/news';
import { useList } from '@/hooks/useList';
import { newsList } from '@/store/news/sources';
import { ListScreen } from '../navigation/ListScreen';

export function NewsScreen(): ReactElement {
  const list = useList(newsList);
  return (
    <ListScreen
      title={newsTexts.title}
      list={list}
      renderRow={(item) => <NewsRow item={item} />}
      empty={{ icon: 'file-text', title: dashboardTexts.news.empty }}
    />
  );
}
