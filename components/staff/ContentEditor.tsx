import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { formTexts } from '@/constants/texts/forms';
import { alertUpdateTexts, staffTexts } from '@/constants/texts/staff';
import { useContentForm } from '@/hooks/useContentForm';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppStore } from '@/hooks/useStore';
import { alertTimelineOf, draftOf, type Draft } from '@/lib/rules/staff/drafts';
import { kinds, publishingSummary, resolvingSummary } from '@/lib/rules/staff/kinds';
import type { Subject } from '@/lib/rules/staff/staffItem';
import { selectNow } from '@/store/core/clock';
import { AlertTimeline } from '../alerts/AlertTimeline';
import { FormEnd } from '../form/FormEnd';
import { MergeChoices } from '../form/MergeChoices';
import { Button } from '../ui/Button';
import { DangerButton } from '../ui/DangerButton';
import { useDialog } from '../ui/Dialog';
import { AlertUpdateFields } from './AlertUpdateFields';
import { contentFields } from './ContentFields';
import { fieldViews } from './fieldViews';
import { SavedStatus } from './SavedStatus';

type Props = { userId: string; subject: Subject; id?: string; onDone: () => void };

/** The one form frame of everything that an editor writes. Without `id`, it makes a new item. */
export function ContentEditor({ userId, subject, id, onDone }: Props): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const [dialog, confirm] = useDialog();
  const { form, merge, saved, save, remove } = useContentForm(userId, subject, id);
  const status = saved?.status ?? 'draft';
  const isPage = subject === 'pages';
  const canPublish = isPage || status === 'draft' || status === 'archived';
  const publishedAlert = subject === 'alerts' && status !== 'draft' && saved;

  const submit = (work: (draft: Draft) => Promise<void>) => (): Promise<void> =>
    form.submit((draft) => {
      merge.requireChoices();
      return work(draft);
    });

  async function finish(draft: Draft, doneText = staffTexts.saved): Promise<void> {
    const wereNotified = await save(draft);
    const reach = wereNotified ? alertUpdateTexts.notified : alertUpdateTexts.notNotified;
    showToast(subject === 'alerts' && draft.status !== 'draft' ? `${doneText} ${reach}` : doneText, 'good');
    onDone();
  }

  async function publish(draft: Draft): Promise<void> {
    const message = publishingSummary(subject, draft, { id, now: selectNow(store.getState()) });
    if (await confirm({ ...staffTexts.publishing, message, isSafe: true }))
      await finish({ ...draft, status: kinds[subject].live }, staffTexts.published);
  }

  async function update(draft: Draft): Promise<void> {
    const isResolving = 'note' in draft && draft.status === 'resolved' && status !== 'resolved';
    if (!isResolving || (await confirm({ ...alertUpdateTexts.resolving, message: resolvingSummary(draft.note) })))
      await finish(draft);
  }

  async function archive(draft: Draft): Promise<void> {
    if (await confirm(staffTexts.archiving)) await finish({ ...draft, status: 'archived' });
  }

  return (
    <>
      <FormProvider {...form}>
        {publishedAlert && <AlertUpdateFields saved={draftOf('alerts', publishedAlert)} />}
        {contentFields[subject]}
        {saved && !publishedAlert && !isPage && <SavedStatus saved={draftOf(subject, saved)} />}
        <MergeChoices merge={merge} views={fieldViews[subject]} />
        <FormEnd isLong>
          {canPublish && <Button icon="send" label={staffTexts.publish} onPress={submit(publish)} />}
          {!isPage && (
            <Button
              look={canPublish ? 'outline' : 'solid'}
              label={status === 'draft' ? staffTexts.saveDraft : formTexts.save}
              onPress={submit(update)}
            />
          )}
          {!isPage && status === 'published' && (
            <Button look="danger" icon="archive" label={staffTexts.archive} onPress={submit(archive)} />
          )}
          {saved?.status === 'draft' && (
            <DangerButton
              label={staffTexts.deleteDraft}
              question={staffTexts.deletion}
              onConfirm={() => remove(saved).then(onDone)}
              doneText={staffTexts.deleted}
            />
          )}
        </FormEnd>
      </FormProvider>
      {publishedAlert && <AlertTimeline timeline={alertTimelineOf(publishedAlert)} />}
      {dialog}
    </>
  );
}
