import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { formTexts } from '@/constants/texts/forms';
import { reportTexts } from '@/constants/texts/reports';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/hooks/useStore';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';
import { draftOf, reportDraftSchema, type ReportDraft } from '@/lib/rules/reports/draft';
import type { Report } from '@/lib/rules/reports/report';
import { isLocked } from '@/lib/rules/reports/transitions';
import { editReport } from '@/store/reports/actions';
import { FormEnd } from '../form/FormEnd';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ReportFields } from './ReportFields';

export function ReportEditor({
  userId,
  report,
  onDone,
}: {
  userId: string;
  report: Report;
  onDone: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const form = useCheckedForm(reportDraftSchema, { defaultValues: draftOf(report) });
  useUnsavedWork(form.isDirty);

  async function save(draft: ReportDraft): Promise<void> {
    await dispatch(editReport(userId, report, draft));
    showToast(reportTexts.saved, 'good');
    onDone();
  }

  // If it locks while she types, her text stays on screen.
  if (isLocked(report) && !form.isDirty) return <Notice icon="lock" title={reportTexts.locked} />;
  return (
    <FormProvider {...form}>
      <ReportFields />
      <FormEnd isLong>
        <Button label={formTexts.save} onPress={() => form.submit(save)} />
      </FormEnd>
    </FormProvider>
  );
}
