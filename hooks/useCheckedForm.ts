import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useFormContext, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { logError } from '@/lib/device/log';
import { asFailure } from '@/lib/rules/failure';
import { failureText } from '@/lib/rules/failureText';
import { useBusy } from './useBusy';

export type CheckedForm<Fields extends FieldValues> = UseFormReturn<Fields> & {
  isDirty: boolean;
  /** Runs the work if the fields are valid, once at a time. If it fails, the form says why and keeps everything. */
  submit: (work: (fields: Fields) => unknown) => Promise<void>;
  /** The same for work that needs no valid fields. */
  attempt: (work: () => unknown) => Promise<void>;
};

const fieldWork = new WeakMap<object, Promise<void>>();

/** For a field that takes time to fill, as with a photo: a submit waits for it, so nothing is left out. */
export function useFieldWork(): (work: () => Promise<void>) => Promise<void> {
  const { control } = useFormContext();
  return (work) => {
    const done = Promise.allSettled([fieldWork.get(control)]).then(work);
    fieldWork.set(control, done);
    return done;
  };
}

export function useCheckedForm<Fields extends FieldValues>(
  schema: v.GenericSchema<unknown, Fields>,
  options: Pick<UseFormProps<NoInfer<Fields>>, 'defaultValues' | 'values'>,
): CheckedForm<Fields> {
  const form = useForm({ ...options, resolver: standardSchemaResolver(schema as v.GenericSchema<Fields>) });
  const [, runOnce] = useBusy();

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
      await fieldWork.get(form.control);
      await form.handleSubmit((fields) => attempt(() => work(fields)))();
    });

  return { ...form, isDirty: form.formState.isDirty, attempt, submit };
}
