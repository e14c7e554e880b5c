import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import isEqual from 'fast-deep-equal';
import { use, useEffect, useLayoutEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { logError } from '@/lib/device/log';
import { asFailure } from '@/lib/rules/failure';
import { failureText } from '@/lib/rules/failureText';
import { useBusy } from './useBusy';
import { useDraft } from './useDraft';
import { fieldWorkSucceeds } from './useFieldWork';
import { FormScreenContext } from './useFormScreen';

export type CheckedForm<Fields extends FieldValues> = UseFormReturn<Fields> & {
  isDirty: boolean;
  /** Runs the work if the fields are valid, once at a time. If it fails, the form says why and keeps everything. */
  submit: (work: (fields: Fields) => unknown) => Promise<void>;
  /** The same for work that needs no valid fields. */
  attempt: (work: () => unknown) => Promise<void>;
  /** For when the work is sent or saved. The fields keep their values. */
  discardDraft: () => void;
};

type Options<Fields> = {
  defaultValues?: DefaultValues<Fields>;
  /** As `defaultValues`, and the form starts again from them whenever they change. */
  values?: Fields;
  /** Stores what is typed under this key, which stays the same for as long as the form is mounted. */
  draftKey?: string;
  /** Stored beside the values, for `useRestoredData`. */
  draftData?: unknown;
};

export function useCheckedForm<Fields extends FieldValues>(
  schema: v.GenericSchema<unknown, Fields>,
  { defaultValues, values, draftKey, draftData }: Options<NoInfer<Fields>>,
): CheckedForm<Fields> {
  const screen = use(FormScreenContext);
  const [isSaving, runOnce] = useBusy();
  useLayoutEffect(() => (isSaving ? screen.addLock() : undefined), [isSaving, screen]);
  const form = useForm<Fields>({
    defaultValues: (values as DefaultValues<Fields> | undefined) ?? defaultValues,
    resolver: standardSchemaResolver(schema as v.GenericSchema<Fields>),
    // It would pass over a question that has no text field. The screen scrolls instead.
    shouldFocusError: false,
  });
  const draft = useDraft(form, draftKey, draftData);

  // The library's own `values` also resets on mounting, which would undo a restored draft.
  const appliedValues = useRef(values);
  useEffect(() => {
    if (values && !isEqual(values, appliedValues.current)) form.reset(values, { keepFieldsRef: true });
    appliedValues.current = values;
  }, [form, values]);

  async function attempt(work: () => unknown): Promise<void> {
    form.clearErrors();
    try {
      await work();
    } catch (error) {
      logError('submit a form', error);
      form.setError('root', { type: asFailure(error).kind, message: failureText(error) });
    }
  }

  const submit = (work: (fields: Fields) => unknown): Promise<void> =>
    runOnce(async () => {
      draft.renew();
      if (await fieldWorkSucceeds(form.control)) await form.handleSubmit((fields) => attempt(() => work(fields)))();
      if (Object.keys(form.getErrors()).some((name) => name !== 'root')) screen.scrollToFirstError();
    });

  return { ...form, isDirty: draft.isDirty, attempt, submit, discardDraft: draft.discard };
}
