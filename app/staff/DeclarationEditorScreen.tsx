import { ContentEditor } from '@/components/staff/ContentEditor';
import { LoadState } from '@/components/ui/LoadState';
import { moreTexts } from '@/constants/texts/more';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { DECLARATION_SLUG } from '@/lib/rules/richText/body';
import { itemRead } from '@/store/core/collections/items';
import { editableSource } from '@/store/staff/editor';
import { FormScreen } from '../navigation/FormScreen';
import { forStaff } from '../navigation/signedIn';

export const DeclarationEditorScreen = forStaff<'declarationEditor'>(['editor'], function DeclarationEditor({ user }) {
  const read = useRead(itemRead(editableSource(user.id, 'pages'), DECLARATION_SLUG));
  const checkedAt = useAppSelector((state) => state.editables.checkedAt[DECLARATION_SLUG] ?? null);
  return (
    <FormScreen title={moreTexts.declaration}>
      {(close) =>
        checkedAt === null ? (
          <LoadState of={{ ...read, checkedAt }} />
        ) : (
          <ContentEditor userId={user.id} subject="pages" id={DECLARATION_SLUG} onDone={close} />
        )
      }
    </FormScreen>
  );
});
