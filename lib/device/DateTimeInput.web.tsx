import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { DateTimeInputProps } from './DateTimeInput';

export const DateTimeInput = ({ label, value, onChange, isDay, disabled }: DateTimeInputProps): ReactElement => (
  <input
    type={isDay ? 'date' : 'datetime-local'}
    aria-label={label}
    disabled={disabled}
    max={isDay ? '9999-12-30' : '9999-12-31T23:59'}
    value={Number.isFinite(value) ? dayjs(value).format(isDay ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm') : ''}
    // The browser gives an empty value for a date that does not exist, such as 31 February.
    onChange={(event) => onChange(Date.parse(event.target.value + (isDay ? 'T12:00' : '')))}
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
