import type { ReactElement } from 'react';
import { newsTexts } from '@/constants/texts/news';
import { useClearMark } from '@/hooks/useClearMark';
import { useRead, type Loadable } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { pictureUrl } from '@/lib/queries/pictures';
import type { NewsItem } from '@/lib/rules/news/newsItem';
import { dotted } from '@/lib/rules/phrases';
import { newsRevision } from '@/lib/rules/revisions';
import { fullDate } from '@/lib/rules/timeLabels';
import { newsBodyRead, selectIsNewsBodyNeeded, selectNewsBody } from '@/store/news/sources';
import { Headline } from '../ui/Headline';
import { ArticlePage } from '../ui/RichText';

export function NewsArticle({ item, itemState }: { item: NewsItem; itemState: Loadable }): ReactElement {
  const body = useAppSelector((state) => selectNewsBody(state, item.id));
  const isWanted = useAppSelector((state) => selectIsNewsBodyNeeded(state, item.id));
  useClearMark(isWanted ? null : newsRevision(item));
  const bodyRead = useRead(newsBodyRead(item.id), { isWanted, trigger: itemState.checkedAt });
  const heading = { title: item.title, caption: dotted(newsTexts.kinds[item.kind], fullDate(item.publishedAt)) };
  return (
    <ArticlePage
      article={
        body && { ...heading, coverUrl: item.coverKey ? pictureUrl(item.coverKey) : undefined, bodyHtml: body.bodyHtml }
      }
      // A text known to be outdated is only as fresh as its own last edit.
      state={isWanted ? { ...bodyRead, checkedAt: body?.updatedAt ?? null } : itemState}
      heading={<Headline {...heading} />}
    />
  );
}
