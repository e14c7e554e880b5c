import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { links } from '@/constants/links';
import { inboxTexts } from '@/constants/texts/inbox';
import { reportTexts } from '@/constants/texts/reports';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useRestoredData } from '@/hooks/useDraft';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/hooks/useStore';
import { newId } from '@/lib/device/ids';
import { asFailure } from '@/lib/rules/failure';
import { newUpdateOf, updateDraftSchema, blankUpdate, KEEP, type UpdateDraft } from '@/lib/rules/reports/update';
import { reportCategories, type Report } from '@/lib/rules/reports/report';
import { isOpen, reportMoves } from '@/lib/rules/reports/transitions';
import { postUpdate } from '@/store/reports/inbox';
import { ChipsField } from '../form/ChoiceFields';
import { FormEnd } from '../form/FormEnd';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const optionsOf = <Value extends string>(
  current: Value,
  others: readonly Value[],
  names: Record<Value, string>,
): Record<string, string> => ({
  [KEEP]: inboxTexts.keep(names[current]),
  ...Object.fromEntries(others.filter((other) => other !== current).map((other) => [other, names[other]])),
});

type Props = { userId: string; report: Report; onHandedOn: () => void };

/** Offers only legal moves. Its draft holds what the dispatcher chose and typed, and nothing of the resident's. */
export function UpdateForm({ userId, report, onHandedOn }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const draftKey = links.inboxReport(report.id);
  const restoredId = useRestoredData(draftKey, v.string());
  // Stays the same until the server has replied, so a retry, also after a restart, posts nothing twice.
  const [updateId, setUpdateId] = useState(() => restoredId ?? newId());
  const form = useCheckedForm(updateDraftSchema, { defaultValues: blankUpdate, draftKey, draftData: updateId });
  const statuses = optionsOf(report.status, reportMoves[report.status], reportTexts.statuses);
  const categories = optionsOf(report.category, isOpen(report) ? reportCategories : [], reportTexts.categories);

  // A choice that a colleague's change has overtaken is no longer on screen, so it must not be sent.
  const [status, category] = useWatch({ control: form.control, name: ['status', 'category'] });
  const [isStatusStale, isCategoryStale] = [!(status in statuses), !(category in categories)];
  const { setValue } = form;
  useEffect(() => {
    if (isStatusStale) setValue('status', KEEP);
    if (isCategoryStale) setValue('category', KEEP);
  }, [isStatusStale, isCategoryStale, setValue]);

  async function post(draft: UpdateDraft): Promise<void> {
    const hasLeft = await dispatch(postUpdate(userId, report, newUpdateOf(updateId, draft))).catch((error) => {
      if (asFailure(error).kind === 'refused') setUpdateId(newId());
      throw error;
    });
    form.discardDraft();
    form.reset();
    setUpdateId(newId());
    showToast(hasLeft ? inboxTexts.handedOn : inboxTexts.saved, 'good');
    if (hasLeft) onHandedOn();
  }

  return (
    <FormProvider {...form}>
      <Card className="gap-3 p-3.5">
        <ChipsField name="status" label={inboxTexts.status} options={statuses} />
        <TextField name="reply" label={inboxTexts.reply} multiline />
        {isOpen(report) && <ChipsField name="category" label={inboxTexts.category} options={categories} />}
        <FormEnd>
          <Button label={inboxTexts.save} onPress={() => form.submit(post)} />
        </FormEnd>
      </Card>
    </FormProvider>
  );
}
