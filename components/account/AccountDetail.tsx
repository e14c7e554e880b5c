import type { ReactElement } from 'react';
import { accountTexts } from '@/constants/texts/account';
import { useAppDispatch } from '@/hooks/useStore';
import type { User } from '@/lib/rules/account/user';
import { deleteAccount } from '@/store/account/actions';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DangerButton } from '../ui/DangerButton';
import { Fact } from '../ui/Fact';
import { useSignOut } from './useSignOut';

export function AccountDetail({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const [dialog, signOut] = useSignOut();
  return (
    <>
      <Card>
        <Fact icon="user" tone="brand" name={accountTexts.signedInAs} text={user.email} />
      </Card>
      <Button look="outline" icon="log-out" label={accountTexts.signOut} onPress={signOut} />
      <DangerButton
        label={accountTexts.delete}
        question={accountTexts.deletion}
        onConfirm={() => dispatch(deleteAccount(user.id))}
        doneText={accountTexts.deleted}
      />
      {dialog}
    </>
  );
}
