import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import * as v from 'valibot';
import { limits } from '@/constants/limits';
import { formTexts } from '@/constants/texts/forms';
import { staffTexts } from '@/constants/texts/staff';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useShowToast } from '@/hooks/useShowToast';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';
import { typedText } from '@/lib/rules/typedText';
import { ChipsField } from '../form/ChoiceFields';
import { FormEnd } from '../form/FormEnd';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const KEEP = 'keep';
const schema = v.object({ move: v.string(), text: typedText(0, limits.note) });

type Props<Status extends string> = {
  status: Status;
  moves: Status[];
  names: Record<Status, string>;
  textLabel: string;
  needsText?: (status: string) => boolean;
  onSave: (status: string, text: string) => Promise<void>;
};

/** Moves an alert or a report on, with a few words or without; or adds the words alone. Offers only legal moves. */
export function StatusControl<Status extends string>({
  status,
  moves,
  names,
  textLabel,
  needsText,
  onSave,
}: Props<Status>): ReactElement {
  const showToast = useShowToast();
  const form = useCheckedForm(schema, { defaultValues: { move: KEEP, text: '' } });
  const options = {
    [KEEP]: staffTexts.status.keep(names[status]),
    ...Object.fromEntries(moves.map((move) => [move, names[move]])),
  };
  useUnsavedWork(form.isDirty);

  const save = (): Promise<void> =>
    form.submit(async ({ move, text }) => {
      if (!text && move === KEEP) return form.setError('text', { message: staffTexts.status.nothing });
      if (!text && needsText?.(move)) return form.setError('text', { message: formTexts.refusals.reply_needed });
      await onSave(move === KEEP ? status : move, text);
      form.reset();
      showToast(staffTexts.saved, 'good');
    });

  return (
    <FormProvider {...form}>
      <Card className="gap-3 p-3.5">
        <ChipsField name="move" label={staffTexts.status.title} options={options} />
        <TextField name="text" label={textLabel} multiline />
        <FormEnd>
          <Button label={staffTexts.status.save} onPress={save} />
        </FormEnd>
      </Card>
    </FormProvider>
  );
}
