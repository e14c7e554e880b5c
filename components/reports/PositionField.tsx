import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { formTexts } from '@/constants/texts/forms';
import { pinTexts } from '@/constants/texts/reports';
import { devicePosition } from '@/lib/device/location';
import type { ReportDraft } from '@/lib/rules/reports/draft';
import { PIN_REACH, positionAt, STILL, type Offset, type Origin } from '@/lib/rules/reports/pin';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { PinPad } from './PinPad';

type Pin = { origin: Origin; offset: Offset };

export function PositionField(): ReactElement {
  const { clearErrors } = useFormContext<ReportDraft>();
  const { field } = useController<ReportDraft, 'position'>({ name: 'position' });
  const [placed, setPlaced] = useState<Pin>();
  const [problem, setProblem] = useState<string>();

  function place(pin: Pin): void {
    setPlaced(pin);
    field.onChange(positionAt(pin.origin.position, pin.offset));
  }

  async function locate(): Promise<void> {
    setProblem(undefined);
    const fix = await devicePosition();
    if (typeof fix === 'string') return setProblem(pinTexts[fix]);
    // She could not drag the pin to the real place.
    if (fix.radius > PIN_REACH) return setProblem(pinTexts.tooWide(fix.radius));
    place({ origin: { position: fix.position, kind: 'device' }, offset: STILL });
    clearErrors('address');
  }

  if (!field.value) {
    return (
      <Field label={pinTexts.label} error={problem}>
        <Button look="outline" icon="crosshair" label={pinTexts.use} onPress={locate} />
      </Field>
    );
  }
  // A position that came from a draft, the server or another phone starts a grid of its own.
  const { origin, offset }: Pin =
    placed && isEqual(positionAt(placed.origin.position, placed.offset), field.value)
      ? placed
      : { origin: { position: field.value, kind: 'saved' }, offset: STILL };
  return (
    <Field label={pinTexts.label} help={pinTexts.help}>
      <PinPad from={origin.kind} offset={offset} onMove={(next) => place({ origin, offset: next })} />
      <Button look="outline" label={formTexts.remove(pinTexts.label)} onPress={() => void field.onChange(null)} />
    </Field>
  );
}
