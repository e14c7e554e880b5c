import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useAppDispatch } from '@/hooks/useStore';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';
import { useUser } from '@/hooks/useUser';
import { newId } from '@/lib/device/ids';
import { blankReport, reportDraftSchema, type ReportDraft } from '@/lib/rules/reports/draft';
import { queueReport } from '@/store/outbox/queue';
import { followOwnReports } from '@/store/push/subscriptions';
import { FormEnd } from '../form/FormEnd';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Receipt } from './Receipt';
import { ReportFields } from './ReportFields';

export function NewReport({ onDone }: { onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const user = useUser();
  const [id] = useState(newId);
  const [isQueued, setIsQueued] = useState(false);
  const form = useCheckedForm(reportDraftSchema, { defaultValues: blankReport });
  useUnsavedWork(form.isDirty && !isQueued);

  async function send(draft: ReportDraft): Promise<void> {
    if (!user) return openLink(links.signIn);
    await dispatch(queueReport(id, user.id, draft));
    setIsQueued(true);
    void dispatch(followOwnReports());
  }

  if (isQueued) {
    return (
      <>
        <Receipt id={id} />
        <Button label={reportTexts.listTitle} onPress={onDone} />
      </>
    );
  }
  return (
    <FormProvider {...form}>
      <Callout icon="alert-triangle" tone="warning" text={reportTexts.notForEmergencies} />
      <ReportFields />
      <FormEnd isLong note={!user && reportTexts.signInNote}>
        <Button icon="send" label={reportTexts.submit} onPress={() => form.submit(send)} />
      </FormEnd>
    </FormProvider>
  );
}
