import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { DateTimeInputProps } from './DateTimeInput';

export const DateTimeInput = ({ label, value, onChange }: DateTimeInputProps): ReactElement => (
  <input
    type="datetime-local"
    aria-label={label}
    max="9999-12-31T23:59"
    value={Number.isNaN(value) ? '' : dayjs(value).format('YYYY-MM-DDTHH:mm')}
    // The browser gives an empty value for a date that does not exist, such as 31 February.
    onChange={(event) => onChange(Date.parse(event.target.value))}
    style={{
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      padding: 12,
      borderRadius: 10,
      font: '0.9375rem Inter, sans-serif',
      color: 'var(--ink)',
      background: 'var(--field)',
      colorScheme: 'light dark',
    }}
  />
);
