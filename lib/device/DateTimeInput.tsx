import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

export type DateTimeInputProps = {
  label: string;
  /** NaN while what is typed is not a whole date. */
  value: number;
  onChange: (time: number) => void;
  /** Asks for a day alone. Any moment of that day comes back. */
  isDay?: boolean;
  disabled: boolean;
  /** Android has only dialogs, so it needs something to tap. */
  renderOpener: (open: () => void) => ReactElement;
};

const askAndroid = (mode: 'date' | 'time', time: number, onChosen: (time: number) => void): void =>
  DateTimePickerAndroid.open({
    mode,
    value: new Date(time),
    is24Hour: true,
    onValueChange: (_event, date) => onChosen(date.getTime()),
  });

export function DateTimeInput({
  label,
  value,
  onChange,
  isDay,
  disabled,
  renderOpener,
}: DateTimeInputProps): ReactElement {
  if (Platform.OS === 'android')
    return renderOpener(() => askAndroid('date', value, isDay ? onChange : (day) => askAndroid('time', day, onChange)));
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={isDay ? 'date' : 'datetime'}
      display="compact"
      disabled={disabled}
      // The only way to a 24-hour clock on iOS.
      locale="en-GB"
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
