import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { limits } from '@/constants/limits';
import { formTexts } from '@/constants/texts/forms';
import { photoTexts } from '@/constants/texts/photos';
import { useFieldWork } from '@/hooks/useCheckedForm';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { PhotoSource } from '@/lib/device/photos';
import type { ReportDraft } from '@/lib/rules/reports/draft';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Picture } from '../ui/Picture';
import { StoredPhoto } from './StoredPhoto';

export function PhotosField(): ReactElement {
  const { getValues } = useFormContext<ReportDraft>();
  const { field } = useController<ReportDraft, 'photos'>({ name: 'photos' });
  const inTurn = useFieldWork();
  const pick = usePhotoPicker();

  const add = (source: PhotoSource): Promise<void> =>
    inTurn(async () => {
      const uris = await pick(source, limits.photos - getValues('photos').length);
      field.onChange([...getValues('photos'), ...uris.map((uri) => ({ uri }))]);
    });

  return (
    <Field label={photoTexts.label(limits.photos)}>
      <View className="flex-row flex-wrap gap-2">
        {field.value.map((photo, index) => {
          const label = photoTexts.numbered(index);
          return (
            <View key={'key' in photo ? photo.key : photo.uri} className="items-center">
              {'key' in photo ? (
                <StoredPhoto photoKey={photo.key} label={label} shape="photo" />
              ) : (
                <Picture url={photo.uri} label={label} shape="photo" icon="image" tone="muted" isPrivate />
              )}
              <Button
                look="bare"
                icon="trash-2"
                label={formTexts.remove(label)}
                onPress={() => void field.onChange(field.value.filter((other) => other !== photo))}
              />
            </View>
          );
        })}
      </View>
      {field.value.length < limits.photos && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            look="outline"
            icon="camera"
            label={photoTexts.camera}
            onPress={() => add('camera')}
            className="max-w-full grow"
          />
          <Button
            look="outline"
            icon="image"
            label={photoTexts.library}
            onPress={() => add('library')}
            className="max-w-full grow"
          />
        </View>
      )}
    </Field>
  );
}
