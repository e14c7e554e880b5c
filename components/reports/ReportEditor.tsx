import { useMemo, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { links } from '@/constants/links';
import { formTexts } from '@/constants/texts/forms';
import { photoTexts } from '@/constants/texts/photos';
import { pinTexts, reportTexts } from '@/constants/texts/reports';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useMerge, withBase } from '@/hooks/useMerge';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/hooks/useStore';
import { draftOf, reportDraftSchema, type ReportDraft } from '@/lib/rules/reports/draft';
import { positionLabel } from '@/lib/rules/reports/labels';
import { photoName, type Report } from '@/lib/rules/reports/report';
import { isLocked } from '@/lib/rules/reports/transitions';
import { editReport } from '@/store/outbox/changes';
import { FormEnd } from '../form/FormEnd';
import { MergeChoices, type FieldView } from '../form/MergeChoices';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ReportFields } from './ReportFields';
import { ReportPhotos } from './ReportPhotos';

const savedDraft = (report: Report): ReportDraft => draftOf(report, report.photoKeys.map(photoName));

const viewsOf = ({ photoKeys }: Report): Record<keyof ReportDraft, FieldView> => ({
  category: { label: reportTexts.category, show: (category: Report['category']) => reportTexts.categories[category] },
  description: { label: reportTexts.description },
  address: { label: reportTexts.address },
  position: {
    label: pinTexts.label,
    show: (position: ReportDraft['position']) => (position ? positionLabel(position) : ''),
  },
  photos: {
    label: photoTexts.name,
    show: (names: string[]) => (names.length > 0 ? <ReportPhotos names={names} storedKeys={photoKeys} /> : ''),
  },
});

type Props = { userId: string; report: Report; onDone: () => void };

export function ReportEditor({ userId, report, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const link = links.reportEditor(report.id);
  const saved = useMemo(() => savedDraft(report), [report]);
  const form = useCheckedForm(reportDraftSchema, { defaultValues: withBase(saved), draftKey: link });
  const merge = useMerge(form, reportDraftSchema, saved);

  async function save(draft: ReportDraft): Promise<void> {
    merge.requireChoices();
    const edited = await dispatch(editReport(userId, report, draft));
    form.reset(withBase(savedDraft(edited ?? report)));
    showToast(reportTexts.saved, 'good');
    onDone();
  }

  // If it locks while she types, her text stays on screen.
  if (isLocked(report) && !form.isDirty) return <Notice icon="lock" title={reportTexts.locked} />;
  return (
    <FormProvider {...form}>
      <ReportFields link={link} storedKeys={report.photoKeys} />
      <MergeChoices merge={merge} views={viewsOf(report)} />
      <FormEnd isLong>
        <Button label={formTexts.save} onPress={() => form.submit(save)} />
      </FormEnd>
    </FormProvider>
  );
}
