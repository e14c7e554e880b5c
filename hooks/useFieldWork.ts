import { useFormContext } from 'react-hook-form';
import { logError } from '@/lib/device/log';
import { asFailure } from '@/lib/rules/failure';
import { failureText } from '@/lib/rules/failureText';

/** Its message is written for people, and is shown as it is. */
export class FieldProblem extends Error {}

const workByForm = new WeakMap<object, Promise<boolean>>();

/** Resolves to whether all the field work now under way in that form succeeded. */
export const fieldWorkSucceeds = async (control: object): Promise<boolean> => workByForm.get(control) ?? true;

/**
 * For a field that takes time to fill, as with a photo. A submit waits for it, so nothing is left out.
 * If the work throws, the field of that name gets the error, and a submit that was waiting stops.
 */
export function useFieldWork(
  name: string,
  describe: (error: unknown) => string = failureText,
): (work: () => Promise<void>) => Promise<void> {
  const { control, setError, clearErrors } = useFormContext();

  async function succeeds(work: () => Promise<void>): Promise<boolean> {
    clearErrors(name);
    try {
      await work();
      return true;
    } catch (error) {
      logError('fill a field', error);
      const message = error instanceof FieldProblem ? error.message : describe(error);
      setError(name, { type: asFailure(error).kind, message });
      return false;
    }
  }

  return async (work) => {
    const all = fieldWorkSucceeds(control).then(async (soFar) => (await succeeds(work)) && soFar);
    workByForm.set(control, all);
    await all;
    if (workByForm.get(control) === all) workByForm.delete(control);
  };
}
