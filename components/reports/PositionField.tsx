import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { formTexts } from '@/constants/texts/forms';
import { pinTexts } from '@/constants/texts/reports';
import { devicePosition } from '@/lib/device/location';
import type { ReportDraft } from '@/lib/rules/reports/draft';
import { positionAt, type Origin } from '@/lib/rules/reports/pin';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { PinPad } from './PinPad';

export function PositionField(): ReactElement {
  const { clearErrors } = useFormContext<ReportDraft>();
  const { field } = useController<ReportDraft, 'position'>({ name: 'position' });
  const [origin, setOrigin] = useState<Origin | null>(field.value && { position: field.value, kind: 'saved' });
  const [problem, setProblem] = useState<string>();

  async function locate(): Promise<void> {
    const position = await devicePosition().catch(() => 'unavailable' as const);
    if (typeof position === 'string') return setProblem(pinTexts[position]);
    setProblem(undefined);
    setOrigin({ position, kind: 'device' });
    field.onChange(position);
    clearErrors('address');
  }

  if (!field.value || !origin) {
    return (
      <Field label={pinTexts.label} error={problem}>
        <Button look="outline" icon="crosshair" label={pinTexts.use} onPress={locate} />
      </Field>
    );
  }
  return (
    <Field label={pinTexts.label} help={pinTexts.help}>
      <PinPad from={origin.kind} onMove={(offset) => field.onChange(positionAt(origin.position, offset))} />
      <Button look="outline" label={formTexts.remove(pinTexts.label)} onPress={() => void field.onChange(null)} />
    </Field>
  );
}
