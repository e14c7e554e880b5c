import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { refuse } from '@/lib/rules/failure';
import { changedFields, fieldVersions, mergeValue, rebase, type Side, type Versions } from '@/lib/rules/merge';

export type Merge = {
  /** The fields in which the other writer's changes have come into the form. */
  taken: string[];
  /** The fields that both changed, and that wait for a choice. */
  conflicts: string[];
  /** What the field becomes if that side is chosen. */
  outcome: (name: string, side: Side) => unknown;
  choose: (name: string, side: Side) => void;
  /** Call first in a save: it refuses while a choice is open. */
  requireChoices: () => void;
};

/** A form's starting values. What they were based on travels among them, so a stored draft keeps it too. */
export const withBase = <Fields extends FieldValues>(fields: Fields): Fields => ({
  ...fields,
  base: fields,
  taken: [],
});

/**
 * Keeps a form that began `withBase` on top of `saved`, the server's latest version of its fields.
 * The form then always shows what will be saved, and the save names the version that `saved` came from.
 * After a save, reset the form `withBase` the result, or it would merge that save as another writer's.
 */
export function useMerge<Fields extends FieldValues>(
  typedForm: UseFormReturn<Fields>,
  schema: v.GenericSchema<unknown, Fields>,
  saved: Fields | undefined,
): Merge {
  const form = typedForm as UseFormReturn;
  const [base, taken]: [FieldValues, string[]] = useWatch({ control: form.control, name: ['base', 'taken'] });

  // Mine as it would be stored, so a trailing space is no change.
  const versions = (): Versions<FieldValues> => ({
    base: form.getValues('base'),
    mine: v.safeParse(schema, form.getValues()).output as FieldValues,
    theirs: saved ?? base,
  });

  const conflicts = saved && !isEqual(base, saved) ? Object.keys(changedFields(rebase(versions()).base, saved)) : [];

  function show(changes: FieldValues): void {
    const values = { ...form.getValues(), ...changes };
    const untouched = withBase(saved ?? base);
    const isUntouched = isEqual({ ...values, taken: [] }, untouched);
    form.reset({ ...untouched, taken: isUntouched ? values.taken : [] }, { keepErrors: true });
    form.reset(values, { keepErrors: true, keepDefaultValues: true });
  }

  const follow = useEffectEvent(() => {
    const next = rebase(versions());
    if (isEqual(next.base, form.getValues('base'))) return;
    show({ ...next.taken, base: next.base, taken: [...new Set([...taken, ...Object.keys(next.taken)])] });
  });
  useEffect(() => follow(), [saved, base]);

  const outcome = (name: string, side: Side): unknown => mergeValue(fieldVersions(versions(), name), side);
  return {
    taken,
    conflicts,
    outcome,
    choose: (name, side) => show({ [name]: outcome(name, side), base: { ...base, [name]: saved?.[name] } }),
    requireChoices: () => void (conflicts.length > 0 && refuse('choice_needed')),
  };
}
