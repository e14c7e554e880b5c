import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { limits } from '@/constants/limits';
import { formTexts } from '@/constants/texts/forms';
import { photoTexts } from '@/constants/texts/photos';
import { FieldProblem, useFieldWork } from '@/hooks/useFieldWork';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { PhotoSource } from '@/lib/device/photos';
import type { ReportDraft } from '@/lib/rules/reports/draft';
import { addPhotos } from '@/store/outbox/photos';
import { pickerClosed } from '@/store/outbox/pickerVisit';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ReportPhotos } from './ReportPhotos';

const sources = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'image' },
] as const;

/** `link` is the form's own. */
export function PhotosField({ link, storedKeys }: { link: string; storedKeys?: string[] }): ReactElement {
  const dispatch = useAppDispatch();
  const { getValues } = useFormContext<ReportDraft>();
  const { field, fieldState } = useController<ReportDraft, 'photos'>({ name: 'photos' });
  const inTurn = useFieldWork('photos');
  const append = (names: string[]): void => field.onChange([...getValues('photos'), ...names].slice(0, limits.photos));

  const add = (source: PhotoSource): Promise<void> =>
    inTurn(async () => {
      const { names, problem } = await dispatch(addPhotos(link, source, limits.photos - getValues('photos').length));
      if (names.length > 0) append(names);
      if (problem) throw new FieldProblem(problem);
    });

  const recovered = useAppSelector(({ pickerVisit }) =>
    pickerVisit.form === link ? pickerVisit.recovered : undefined,
  );
  const take = useEffectEvent((names: string[]) => {
    append(names);
    dispatch(pickerClosed());
  });
  useEffect(() => {
    // After the form's own effects, which begin to store what changes.
    const timer = recovered?.length ? setTimeout(take, 0, recovered) : undefined;
    return () => clearTimeout(timer);
  }, [recovered]);

  return (
    <Field label={photoTexts.label(limits.photos)} error={fieldState.error?.message}>
      <ReportPhotos
        names={field.value}
        storedKeys={storedKeys}
        renderBelow={(name, label) => (
          <Button
            look="bare"
            icon="trash-2"
            label={formTexts.remove(label)}
            onPress={() => void field.onChange(field.value.filter((other) => other !== name))}
          />
        )}
      />
      {field.value.length < limits.photos && (
        <View className="flex-row flex-wrap gap-2">
          {sources.map(({ source, icon }) => (
            <Button
              key={source}
              look="outline"
              icon={icon}
              label={photoTexts[source]}
              onPress={() => add(source)}
              className="max-w-full grow"
            />
          ))}
        </View>
      )}
    </Field>
  );
}
