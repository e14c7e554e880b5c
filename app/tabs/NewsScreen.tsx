import type { ReactElement } from 'react';
import { NewsRow } from '@/components/news/NewsRow';
import { ListView } from '@/components/ui/ListView';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { newsTexts } from '@/constants/texts/news';
import { useList } from '@/hooks/useList';
import { newsList } from '@/store/content/sources';
import { Screen } from '../navigation/Screen';

export function NewsScreen(): ReactElement {
  const list = useList(newsList);
  return (
    <Screen title={newsTexts.title} onRefresh={list.refresh}>
      <ListView
        list={list}
        renderRow={(item) => <NewsRow item={item} />}
        empty={{ icon: 'file-text', title: dashboardTexts.news.empty }}
      />
    </Screen>
  );
}
