import type { ReactElement } from 'react';
import { ArticlePage } from '@/components/ui/RichText';
import { moreTexts } from '@/constants/texts/more';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { fullDate } from '@/lib/rules/timeLabels';
import { declarationRead } from '@/store/pages/sources';
import { Screen } from '../navigation/Screen';

export function AccessibilityScreen(): ReactElement {
  const read = useRead(declarationRead);
  const { bodies, checkedAt } = useAppSelector((state) => state.declaration);
  const body = bodies.find(({ bodyHtml }) => bodyHtml.trim());
  return (
    <Screen title={moreTexts.accessibility} onRefresh={read.refresh}>
      <ArticlePage
        article={
          body && {
            title: moreTexts.declaration,
            caption: moreTexts.declarationUpdated(fullDate(body.updatedAt)),
            bodyHtml: body.bodyHtml,
          }
        }
        state={{ ...read, checkedAt }}
        empty={{ icon: 'eye', title: moreTexts.noDeclaration }}
      />
    </Screen>
  );
}
