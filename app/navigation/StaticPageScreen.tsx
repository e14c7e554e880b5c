import type { PropsWithChildren, ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ArticlePage } from '@/components/ui/RichText';
import { pageTexts } from '@/constants/texts/pages';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import type { PageSlug } from '@/lib/rules/staticPages';
import { fullDate } from '@/lib/rules/timeLabels';
import { staticPageRead } from '@/store/pages/sources';
import { Screen } from './Screen';

type Props = PropsWithChildren<{ slug: PageSlug; icon: IconName }>;

/** A page that the town writes. `children` show for as long as there is no text of the town's. */
export function StaticPageScreen({ slug, icon, children }: Props): ReactElement {
  const read = useRead(staticPageRead(slug));
  const { body, checkedAt } = useAppSelector((state) => state.pages[slug]);
  const article = body?.bodyHtml.trim()
    ? { title: pageTexts.titles[slug], caption: pageTexts.updated(fullDate(body.updatedAt)), bodyHtml: body.bodyHtml }
    : undefined;
  const isFirstLoad = checkedAt === null && read.problem === null;
  return (
    <Screen title={pageTexts.shortTitles[slug]} onRefresh={read.refresh}>
      <ArticlePage article={article} state={{ ...read, checkedAt }} empty={{ icon, title: pageTexts.unwritten[slug] }}>
        {!isFirstLoad && children}
      </ArticlePage>
    </Screen>
  );
}
