import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { HOUR } from '@/constants/durations';
import { formTexts } from '@/constants/texts/forms';
import { DateTimeInput } from '@/lib/device/DateTimeInput';
import { spoken } from '@/lib/rules/phrases';
import { fullMoment } from '@/lib/rules/timeLabels';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconLine } from '../ui/IconLine';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

type Props = {
  name: string;
  label: string;
  help?: string;
  /** Makes it optional. When it is set, it starts a little after the field of this name. */
  optionalAfter?: string;
};

export function TimeField({ name, label, help, optionalAfter }: Props): ReactElement {
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  if (optionalAfter && field.value === null) {
    const set = (): void => void field.onChange((getValues(optionalAfter) || Date.now()) + 2 * HOUR);
    return <Button look="outline" icon="clock" label={formTexts.set(label)} onPress={set} />;
  }
  return (
    <Field label={label} help={help} error={fieldState.error?.message}>
      <View className="flex-row items-center gap-2">
        <DateTimeInput
          label={label}
          value={field.value}
          onChange={field.onChange}
          renderOpener={(open) => (
            <Touch
              label={spoken(label, fullMoment(field.value))}
              onPress={open}
              className="flex-1 rounded-tile bg-field p-3"
            >
              <Text>{fullMoment(field.value)}</Text>
            </Touch>
          )}
        />
        {!!optionalAfter && (
          <Button look="bare" icon="x" label={formTexts.remove(label)} onPress={() => void field.onChange(null)} />
        )}
      </View>
      {/* A browser writes the date in its own order, so 01/06 could be either. */}
      {Platform.OS === 'web' && !Number.isNaN(field.value) && (
        <IconLine icon="calendar" colour="muted" text={fullMoment(field.value)} />
      )}
    </Field>
  );
}
