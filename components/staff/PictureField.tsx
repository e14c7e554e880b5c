import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formTexts } from '@/constants/texts/forms';
import { staffTexts } from '@/constants/texts/staff';
import { useFieldWork } from '@/hooks/useCheckedForm';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useUser } from '@/hooks/useUser';
import { newId } from '@/lib/device/ids';
import { readPhoto } from '@/lib/device/photoFiles';
import { pictureUrl } from '@/lib/queries/pictures';
import { uploadPicture } from '@/lib/queries/staffPictures';
import { failureText } from '@/lib/rules/failureText';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Picture } from '../ui/Picture';

export function PictureField({ name }: { name: string }): ReactElement {
  const user = useUser();
  const { field, fieldState } = useController({ name });
  const inTurn = useFieldWork(name, (error) => staffTexts.pictureFailed(failureText(error)));
  const pick = usePhotoPicker();
  const label = staffTexts.fields.picture;

  async function choose(): Promise<void> {
    const [uri] = await pick('library', 1);
    if (!uri || !user) return;
    // Random, since whoever knows a key can see the picture, also a draft's.
    const key = `${newId()}.jpg`;
    await uploadPicture(user.id, key, await readPhoto(uri));
    field.onChange(key);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      {!!field.value && <Picture url={pictureUrl(field.value)} label={label} shape="cover" icon="image" tone="muted" />}
      {field.value ? (
        <Button look="outline" label={formTexts.remove(label)} onPress={() => void field.onChange(null)} />
      ) : (
        <Button look="outline" icon="image" label={staffTexts.choosePicture} onPress={() => inTurn(choose)} />
      )}
    </Field>
  );
}
