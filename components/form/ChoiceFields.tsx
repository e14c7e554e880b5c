import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Toggle } from '../ui/Toggle';

type Props = { name: string; label: string };

export function ChipsField({ name, label, options }: Props & { options: Record<string, string> }): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Chips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function ToggleField({ name, label }: Props): ReactElement {
  const { field } = useController({ name });
  return <Toggle label={label} isOn={field.value} onChange={field.onChange} />;
}
