import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import * as v from 'valibot';
import { asFailure } from '@/lib/rules/failure';
import { changedFields, type Draft } from '@/lib/rules/staff/drafts';
import { kinds } from '@/lib/rules/staff/kinds';
import type { ContentStatus, Subject } from '@/lib/rules/staff/staffItem';
import { selectNow } from '@/store/core/clock';
import { saveContent } from '@/store/staff/editor';
import { useCheckedForm, type CheckedForm } from './useCheckedForm';
import { useAppSelector, useAppStore } from './useStore';

type ContentForm = {
  form: CheckedForm<Draft>;
  /** The item as it will be once this draft is saved. */
  outcomeOf: (draft: Draft) => Draft;
  save: (draft: Draft, status?: ContentStatus) => Promise<void>;
};

export function useContentForm(userId: string, subject: Subject, id: string): ContentForm {
  const { dispatch, getState } = useAppStore();
  const { schema, blank } = kinds[subject];
  const saved = useAppSelector((state) => state.editables.items[id]);
  const latest = useMemo(
    () => saved && { draft: v.safeParse(schema, saved).output as Draft, version: saved.updatedAt },
    [saved, schema],
  );

  // `base` is what the editor's changes are changes to. It follows the server only while that costs no typing.
  const [base, setBase] = useState(latest);
  const [blankDraft] = useState(() => blank(selectNow(getState())));
  const [toldOfVersion, setToldOfVersion] = useState(0);
  const form = useCheckedForm(schema, { values: base?.draft ?? blankDraft });
  if (latest && latest !== base && (!form.isDirty || isEqual(latest.draft, base?.draft))) setBase(latest);

  async function save(draft: Draft, status?: ContentStatus): Promise<void> {
    // An item that was deleted meanwhile is made anew, whole.
    const fields = {
      ...changedFields(latest && subject !== 'pages' ? base?.draft : undefined, draft),
      ...(status && { status }),
    };
    const seenVersion = (latest && Math.max(base?.version ?? 0, toldOfVersion)) || undefined;
    try {
      await dispatch(saveContent(userId, { subject, id, fields, seenVersion }));
    } catch (error) {
      if (asFailure(error).reason === 'conflict') setToldOfVersion(getState().editables.items[id]?.updatedAt ?? 0);
      throw error;
    }
  }

  return { form, save, outcomeOf: (draft) => ({ ...draft, ...latest?.draft, ...changedFields(base?.draft, draft) }) };
}
