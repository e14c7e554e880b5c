import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { SECOND } from '@/constants/durations';
import { formTexts } from '@/constants/texts/forms';
import { asStored } from '@/lib/rules/drafts/draft';
import { saveDraft, selectDraft } from '@/store/drafts/actions';
import { draftDiscarded } from '@/store/drafts/slice';
import { useUnsavedWork } from './useFormScreen';
import { useShowToast } from './useShowToast';
import { useAppStore } from './useStore';

/** The `draftData` of the draft that a form with this key opens with. */
export function useRestoredData<Data>(draftKey: string, schema: v.GenericSchema<unknown, Data>): Data | undefined {
  const store = useAppStore();
  const [restored] = useState(() => v.safeParse(schema, selectDraft(store.getState(), draftKey)?.data));
  return restored.success ? restored.output : undefined;
}

/** Takes whether a draft found room, and says once if it did not, or if the disk is full. */
function useStorageWarning(): (hasRoom: boolean) => void {
  const { saveNow } = useAppStore();
  const showToast = useShowToast();
  const wasStored = useRef(true);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  return (hasRoom) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(async () => {
      const isStored = hasRoom && !(await saveNow()).has('drafts');
      if (wasStored.current && !isStored) showToast(hasRoom ? formTexts.diskFull : formTexts.draftTooLarge, 'warning');
      wasStored.current = isStored;
    }, SECOND);
  };
}

type Draft = { isDirty: boolean; discard: () => void; renew: () => void };

/** Opens the form with its stored draft, and stores every change from then on. Without a key nothing is stored. */
export function useDraft<Fields extends FieldValues>(
  form: UseFormReturn<Fields>,
  key: string | undefined,
  data: unknown,
): Draft {
  const { dispatch, getState } = useAppStore();
  const warnUnlessStored = useStorageWarning();
  const { subscribe } = form;

  // Before the fields first draw, so they never show or act on a blank form.
  const [restored] = useState(() => {
    const draft = selectDraft(getState(), key);
    if (draft) form.reset({ ...form.getValues(), ...asStored(draft.values) }, { keepDefaultValues: true });
    return draft;
  });
  const held = useRef(restored && { id: restored.id, values: restored.values, data: restored.data });
  const [status, setStatus] = useState<'clean' | 'unsaved' | 'discarded'>(restored ? 'unsaved' : 'clean');

  function store(values: FieldValues): void {
    if (!key) return;
    const id = dispatch(saveDraft({ key, values, data }, held.current?.id));
    held.current = { id: id ?? held.current?.id ?? '', values, data: asStored(data) };
    warnUnlessStored(id !== null);
  }

  function drop(newStatus: typeof status): void {
    if (held.current) dispatch(draftDiscarded(held.current.id));
    held.current = undefined;
    setStatus(newStatus);
  }

  const lastValues = useRef(restored?.values);
  const follow = useEffectEvent((values: FieldValues, defaults: unknown) => {
    const isChanged = !isEqual(values, lastValues.current);
    lastValues.current = values;
    if (isEqual(values, defaults)) return drop('clean');
    if (!isChanged) return;
    setStatus('unsaved');
    store(values);
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, defaultValues }) => follow(asStored(values), asStored(defaultValues)),
      }),
    [subscribe],
  );

  const renew = (): void => held.current && store(held.current.values);
  useEffect(() => {
    if (held.current && !isEqual(held.current.data ?? null, asStored(data))) renew();
  });

  const discard = (): void => drop('discarded');
  useUnsavedWork(key !== undefined && status === 'unsaved', discard);
  return { isDirty: status !== 'clean', discard, renew };
}
