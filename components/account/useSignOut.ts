import type { ReactElement } from 'react';
import { accountTexts } from '@/constants/texts/account';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { signOut } from '@/store/account/actions';
import { selectUserId } from '@/store/account/slice';
import { selectOutboxOf } from '@/store/outbox/slice';
import { useDialog } from '../ui/Dialog';

export function useSignOut(): [dialog: ReactElement | null, signOut: () => Promise<void>] {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const unsent = useAppSelector((state) => selectOutboxOf(state, selectUserId(state)).length);
  const [dialog, confirm] = useDialog();

  async function warnAndSignOut(): Promise<void> {
    if (unsent > 0 && !(await confirm(accountTexts.unsent(unsent)))) return;
    await dispatch(signOut());
    showToast(accountTexts.signedOut, 'good');
  }

  return [dialog, warnAndSignOut];
}
