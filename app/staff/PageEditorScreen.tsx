import { useState, type ReactElement } from 'react';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { LoadState } from '@/components/ui/LoadState';
import { pageTexts } from '@/constants/texts/pages';
import { useHasContentDraft } from '@/hooks/useContentForm';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import type { PageSlug } from '@/lib/rules/staticPages';
import { itemRead } from '@/store/core/collections/items';
import { editableSource } from '@/store/staff/editor';
import { FormScreen } from '../navigation/FormScreen';
import { forStaff } from '../navigation/signedIn';

function PageEditor({ userId, slug }: { userId: string; slug: PageSlug }): ReactElement {
  const read = useRead(itemRead(editableSource(userId, 'pages'), slug));
  const checkedAt = useAppSelector((state) => state.editables.checkedAt[slug] ?? null);
  const hasDraft = useHasContentDraft('pages', slug);
  const [hasForm, setHasForm] = useState(false);
  if (!hasForm && (checkedAt !== null || hasDraft)) setHasForm(true);
  return (
    <FormScreen title={pageTexts.titles[slug]}>
      {(close) =>
        !hasForm ? (
          <LoadState of={{ ...read, checkedAt }} />
        ) : (
          <ContentEditor userId={userId} subject="pages" id={slug} onDone={close} />
        )
      }
    </FormScreen>
  );
}

export const DeclarationEditorScreen = forStaff(['editor'], ({ user }) => (
  <PageEditor userId={user.id} slug="accessibility" />
));

export const PrivacyEditorScreen = forStaff(['editor'], ({ user }) => <PageEditor userId={user.id} slug="privacy" />);
