import { useMemo, useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import * as v from 'valibot';
import { links } from '@/constants/links';
import { newId } from '@/lib/device/ids';
import { asFailure } from '@/lib/rules/failure';
import { draftOf, draftSchemas, type Draft } from '@/lib/rules/staff/drafts';
import { kinds } from '@/lib/rules/staff/kinds';
import { editableSchema, type Editable, type Subject } from '@/lib/rules/staff/staffItem';
import { selectNow } from '@/store/core/clock';
import { selectDraft } from '@/store/drafts/actions';
import { deleteDraft, saveContent } from '@/store/staff/editor';
import { useCheckedForm, type CheckedForm } from './useCheckedForm';
import { useRestoredData } from './useDraft';
import { useMerge, withBase, type Merge } from './useMerge';
import { useAppSelector, useAppStore } from './useStore';

type ContentForm = {
  form: CheckedForm<Draft>;
  merge: Merge;
  /** The latest version that the server gave. There is none of a new or a deleted item. */
  saved: Editable | undefined;
  /** Resolves to whether this change of an alert notified residents. */
  save: (draft: Draft) => Promise<boolean>;
  remove: (seen: Editable) => Promise<void>;
};

// Stored with the draft, so that a save after a restart is still a retry and not a second copy.
const draftDataSchema = v.object({ id: v.string(), changeId: v.string(), saved: v.optional(editableSchema) });

const draftKeyOf = (subject: Subject, id?: string): string =>
  id ? links.staffEditor(subject, id) : links.staffCreator(subject);

export const useHasContentDraft = (subject: Subject, id: string): boolean =>
  useAppSelector((state) => !!selectDraft(state, draftKeyOf(subject, id)));

/** Without `givenId`, the form makes a new item. */
export function useContentForm(userId: string, subject: Subject, givenId?: string): ContentForm {
  const { dispatch, getState } = useAppStore();
  const draftKey = draftKeyOf(subject, givenId);
  const restored = useRestoredData(draftKey, draftDataSchema);
  const [id] = useState(() => givenId ?? restored?.id ?? newId());
  const [changeId, setChangeId] = useState(() => restored?.changeId ?? newId());
  const saved = useAppSelector(({ editables }) => (id in editables.checkedAt ? editables.items[id] : restored?.saved));
  const savedDraft = useMemo(() => saved && draftOf(subject, saved), [saved, subject]);

  const schema: v.GenericSchema<unknown, Draft> = draftSchemas[subject];
  const [defaultValues] = useState(() => withBase(savedDraft ?? kinds[subject].blank(selectNow(getState()))));
  const form = useCheckedForm(schema, {
    defaultValues: defaultValues as DefaultValues<Draft>,
    draftKey,
    draftData: { id, changeId, saved },
  });
  const merge = useMerge(form, schema, savedDraft);

  const entryIn = (item: Editable | undefined): NonNullable<Editable['timeline']>[number] | undefined =>
    item?.timeline?.find((entry) => entry.id === changeId);

  // An earlier try arrived, and more was typed since. That rest is a change of its own.
  function startNextChange(draft: Draft): void {
    if ('note' in draft && draft.note === entryIn(getState().editables.items[id])?.note) form.setValue('note', '');
    setChangeId(newId());
  }

  async function save(draft: Draft): Promise<boolean> {
    try {
      const result = await dispatch(saveContent(userId, { subject, id, draft, seen: saved, changeId }));
      form.reset(withBase(draftOf(subject, result ?? draft)));
      return !!entryIn(result)?.notified;
    } catch (error) {
      if (asFailure(error).reason === 'already_saved') startNextChange(draft);
      throw error;
    }
  }

  async function remove(seen: Editable): Promise<void> {
    await dispatch(deleteDraft(userId, subject, seen));
    form.discardDraft();
  }

  return { form, merge, saved, save, remove };
}
