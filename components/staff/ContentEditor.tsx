import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { formTexts } from '@/constants/texts/forms';
import { staffTexts } from '@/constants/texts/staff';
import { useContentForm } from '@/hooks/useContentForm';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';
import type { Alert } from '@/lib/rules/alerts/alert';
import { alertMoves } from '@/lib/rules/alerts/transitions';
import type { Draft } from '@/lib/rules/staff/drafts';
import { kinds } from '@/lib/rules/staff/kinds';
import type { ContentStatus, Subject } from '@/lib/rules/staff/staffItem';
import { deleteDraft, updateAlert } from '@/store/staff/editor';
import { FormEnd } from '../form/FormEnd';
import { Button } from '../ui/Button';
import { DangerButton } from '../ui/DangerButton';
import { useDialog } from '../ui/Dialog';
import { contentFields } from './ContentFields';
import { StatusControl } from './StatusControl';

type Props = { userId: string; subject: Subject; id: string; onDone: () => void };

/** The one form frame of everything that an editor writes. */
export function ContentEditor({ userId, subject, id, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [dialog, confirm] = useDialog();
  const { form, save, outcomeOf } = useContentForm(userId, subject, id);
  const saved = useAppSelector((state) => state.editables.items[id]);
  const kind = kinds[subject];
  const status = saved?.status ?? 'draft';
  // A page has no drafts: saving it is publishing it.
  const isPage = subject === 'pages';
  const canPublish = isPage || status === 'draft' || status === 'archived';
  useUnsavedWork(form.isDirty);

  async function finish(draft: Draft, newStatus?: ContentStatus): Promise<void> {
    await save(draft, newStatus);
    showToast(newStatus === kind.live ? staffTexts.published : staffTexts.saved, 'good');
    onDone();
  }

  async function publish(draft: Draft): Promise<void> {
    const message = kind.summary(outcomeOf(draft)).join('\n');
    if (await confirm({ ...staffTexts.publishing, message, isSafe: true })) await finish(draft, kind.live);
  }

  async function archive(draft: Draft): Promise<void> {
    if (await confirm(staffTexts.archiving)) await finish(draft, 'archived');
  }

  return (
    <>
      {subject === 'alerts' && saved && status !== 'draft' && (
        <StatusControl
          status={status}
          moves={alertMoves[status as Alert['status']]}
          names={staffTexts.statuses}
          textLabel={staffTexts.status.note}
          onSave={(newStatus, note) => dispatch(updateAlert(userId, saved, newStatus, note))}
        />
      )}
      <FormProvider {...form}>
        {contentFields[subject]}
        <FormEnd isLong>
          {canPublish && <Button icon="send" label={staffTexts.publish} onPress={() => form.submit(publish)} />}
          {!isPage && (
            <Button
              look={canPublish ? 'outline' : 'solid'}
              label={status === 'draft' ? staffTexts.saveDraft : formTexts.save}
              onPress={() => form.submit(finish)}
            />
          )}
          {!isPage && status === 'published' && (
            <Button look="danger" icon="archive" label={staffTexts.archive} onPress={() => form.submit(archive)} />
          )}
          {saved?.status === 'draft' && (
            <DangerButton
              label={staffTexts.deleteDraft}
              question={staffTexts.deletion}
              onConfirm={() => dispatch(deleteDraft(userId, subject, id)).then(onDone)}
              doneText={staffTexts.deleted}
            />
          )}
        </FormEnd>
      </FormProvider>
      {dialog}
    </>
  );
}
