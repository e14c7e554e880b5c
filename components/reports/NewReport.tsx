import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useSignInOnTheWay } from '@/hooks/useSignInOnTheWay';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { blankReport, reportDraftSchema, type ReportDraft } from '@/lib/rules/reports/draft';
import { queueReport, selectQueuedDraft } from '@/store/outbox/queue';
import { followOwnReports } from '@/store/push/subscriptions';
import { FormEnd } from '../form/FormEnd';
import { PrivacyLink } from '../pages/PrivacyLink';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Receipt } from './Receipt';
import { ReportFields } from './ReportFields';

type Queued = { id: string; ownerId: string };

function NewReportForm({ onQueued }: { onQueued: (queued: Queued) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const user = useUser();
  const form = useCheckedForm(reportDraftSchema, { defaultValues: blankReport, draftKey: links.newReport });

  async function send(ownerId: string, draft: ReportDraft): Promise<void> {
    const id = await dispatch(queueReport(ownerId, draft));
    form.discardDraft();
    onQueued({ id, ownerId });
    void dispatch(followOwnReports());
  }

  const signInFirst = useSignInOnTheWay(links.newReport, () => user && form.submit((draft) => send(user.id, draft)));
  const submit = (): Promise<void> => form.submit((draft) => (user ? send(user.id, draft) : signInFirst()));

  return (
    <FormProvider {...form}>
      <Callout icon="alert-triangle" tone="warning" text={reportTexts.notForEmergencies} />
      <ReportFields link={links.newReport} />
      <FormEnd isLong note={!user && reportTexts.signInNote}>
        <Button icon="send" label={reportTexts.submit} onPress={submit} />
      </FormEnd>
      <PrivacyLink />
    </FormProvider>
  );
}

export function NewReport({ onDone }: { onDone: () => void }): ReactElement {
  const store = useAppStore();
  const [queued, setQueued] = useState<Queued | undefined>(() => selectQueuedDraft(store.getState()));
  return queued ? (
    <Receipt id={queued.id} ownerId={queued.ownerId} onDone={onDone} />
  ) : (
    <NewReportForm onQueued={setQueued} />
  );
}
