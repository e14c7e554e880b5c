import type { ReactElement } from 'react';
import { accountTexts } from '@/constants/texts/account';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppStore } from '@/hooks/useStore';
import { signOut } from '@/store/account/actions';
import { selectUserId } from '@/store/account/slice';
import { selectDraftsOf } from '@/store/drafts/slice';
import { selectOutboxOf } from '@/store/outbox/slice';
import { useDialog } from '../ui/Dialog';

export function useSignOut(): [dialog: ReactElement | null, signOut: () => Promise<void>] {
  const { dispatch, getState } = useAppStore();
  const showToast = useShowToast();
  const [dialog, confirm] = useDialog();

  async function warnAndSignOut(): Promise<void> {
    const userId = selectUserId(getState());
    if (!userId) return;
    const reports = selectOutboxOf(getState(), userId).length;
    const drafts = selectDraftsOf(getState(), userId).length;
    if (reports + drafts > 0 && !(await confirm(accountTexts.unsent(reports, drafts)))) return;
    await dispatch(signOut(userId));
    showToast(accountTexts.signedOut, 'good');
  }

  return [dialog, warnAndSignOut];
}
