import type { ReactElement } from 'react';
import { NewsArticle } from '@/components/news/NewsArticle';
import { ArticlePage } from '@/components/ui/RichText';
import { ShareButton } from '@/components/ui/ShareButton';
import { newsTexts } from '@/constants/texts/news';
import { useItem } from '@/hooks/useItem';
import { newsMessage } from '@/lib/rules/sharing';
import { newsItemSource } from '@/store/news/sources';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../navigation/Screen';

export function NewsItemScreen({ id }: ScreenProps<'newsItem'>): ReactElement {
  const state = useItem(newsItemSource, id);
  return (
    <Screen
      title={newsTexts.title}
      actions={state.item && <ShareButton message={newsMessage(state.item)} />}
      onRefresh={state.isGone ? undefined : state.refresh}
    >
      {state.item ? (
        <NewsArticle item={state.item} itemState={state} />
      ) : (
        <ArticlePage article={undefined} state={state} />
      )}
    </Screen>
  );
}
