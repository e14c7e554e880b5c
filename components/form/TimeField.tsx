import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { HOUR } from '@/constants/durations';
import { formTexts } from '@/constants/texts/forms';
import { useIsLocked } from '@/hooks/useFormScreen';
import { DateTimeInput } from '@/lib/device/DateTimeInput';
import { spoken } from '@/lib/rules/phrases';
import { fullDay, fullMoment } from '@/lib/rules/timeLabels';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconLine } from '../ui/IconLine';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

type InputProps = {
  label: string;
  help?: string;
  error?: string;
  value: number;
  onChange: (time: number) => void;
  onRemove?: () => void;
  isDay?: boolean;
};

export function TimeInput({ label, help, error, value, onChange, onRemove, isDay }: InputProps): ReactElement {
  const isLocked = useIsLocked();
  const spelledOut = isDay ? fullDay(value) : fullMoment(value);
  return (
    <Field label={label} help={help} error={error}>
      <View className="flex-row items-center gap-2">
        <DateTimeInput
          label={label}
          value={value}
          onChange={onChange}
          isDay={isDay}
          disabled={isLocked}
          renderOpener={(open) => (
            <Touch
              label={spoken(label, spelledOut)}
              disabled={isLocked}
              onPress={open}
              className="flex-1 rounded-tile bg-field p-3"
            >
              <Text>{spelledOut}</Text>
            </Touch>
          )}
        />
        {onRemove && <Button look="bare" icon="x" label={formTexts.remove(label)} onPress={onRemove} />}
      </View>
      {/* A browser writes the date in its own order, so 01/06 could be either. */}
      {Platform.OS === 'web' && Number.isFinite(value) && <IconLine icon="calendar" colour="muted" text={spelledOut} />}
    </Field>
  );
}

type Props = {
  name: string;
  label: string;
  help?: string;
  /** Makes it optional. When it is set, it starts a little after now, or after the field of this name. */
  optionalAfter?: string;
};

export function TimeField({ name, label, help, optionalAfter }: Props): ReactElement {
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  if (optionalAfter && field.value === null) {
    const set = (): void =>
      void field.onChange(Math.max(getValues(optionalAfter) || 0, Date.now() - (Date.now() % HOUR)) + 2 * HOUR);
    return <Button look="outline" icon="clock" label={formTexts.set(label)} onPress={set} />;
  }
  return (
    <TimeInput
      label={label}
      help={help}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
      onRemove={optionalAfter ? () => void field.onChange(null) : undefined}
    />
  );
}
