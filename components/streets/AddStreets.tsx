import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { streetTexts } from '@/constants/texts/streets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useAppDispatch } from '@/hooks/useStore';
import { announce } from '@/lib/device/announce';
import { newStreets, streetsFormSchema } from '@/lib/rules/streets/typedStreets';
import { storeStreets } from '@/store/streets/actions';
import { FormEnd } from '../form/FormEnd';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';

export function AddStreets({ streets }: { streets: string[] }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useCheckedForm(streetsFormSchema(streets), { defaultValues: { typed: '' }, draftKey: 'streets' });

  const add = (): Promise<void> =>
    form.submit(async ({ typed }) => {
      const names = newStreets(typed, streets);
      await dispatch(storeStreets(names));
      form.reset();
      announce(streetTexts.added(names));
    });

  return (
    <FormProvider {...form}>
      {/* A one-line field would run the lines of a pasted list together. */}
      <TextField
        name="typed"
        label={streetTexts.field}
        help={streetTexts.fieldHelp}
        multiline
        startsShort
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormEnd note={streetTexts.privacy}>
        <Button icon="plus" label={streetTexts.add} onPress={add} />
      </FormEnd>
    </FormProvider>
  );
}
