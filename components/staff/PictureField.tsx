import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formTexts } from '@/constants/texts/forms';
import { staffTexts } from '@/constants/texts/staff';
import { FieldProblem, useFieldWork } from '@/hooks/useFieldWork';
import { useUser } from '@/hooks/useUser';
import { newId } from '@/lib/device/ids';
import { pickPhotos } from '@/lib/device/photos';
import { uploadPicture } from '@/lib/queries/staffPictures';
import { failureText } from '@/lib/rules/failureText';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { TownPicture } from '../ui/TownPicture';

const describe = (error: unknown): string => staffTexts.pictureFailed(failureText(error));

export function PictureField({ name }: { name: string }): ReactElement {
  const user = useUser();
  const { field, fieldState } = useController({ name });
  const inTurn = useFieldWork(name, describe);
  const label = staffTexts.fields.picture;

  async function choose(): Promise<void> {
    const {
      jpegs: [jpeg],
      problem,
    } = await pickPhotos('library', 1);
    if (problem) throw new FieldProblem(problem);
    if (!jpeg || !user) return;
    // Random, since whoever knows a key can see the picture, also a draft's.
    const key = `${newId()}.jpg`;
    await uploadPicture(user.id, key, jpeg);
    field.onChange(key);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      {!!field.value && <TownPicture pictureKey={field.value} label={label} shape="cover" icon="image" tone="muted" />}
      {field.value ? (
        <Button look="outline" label={formTexts.remove(label)} onPress={() => void field.onChange(null)} />
      ) : (
        <Button look="outline" icon="image" label={staffTexts.choosePicture} onPress={() => inTurn(choose)} />
      )}
    </Field>
  );
}
