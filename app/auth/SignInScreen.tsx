import type { ReactElement } from 'react';
import { AccountDetail } from '@/components/account/AccountDetail';
import { SignInForm } from '@/components/account/SignInForm';
import { Placeholder } from '@/components/ui/Placeholder';
import { accountTexts } from '@/constants/texts/account';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppSelector } from '@/hooks/useStore';
import { isRestored } from '@/store/core/persistence';
import { FormScreen } from '../navigation/FormScreen';

export function SignInScreen(): ReactElement {
  const showToast = useShowToast();
  const account = useAppSelector((state) => state.account);
  return (
    <FormScreen isForAnyone title={account.user ? accountTexts.title : accountTexts.signIn}>
      {(close) => {
        if (!isRestored(account)) return <Placeholder />;
        if (account.user) return <AccountDetail user={account.user} />;
        return (
          <SignInForm
            onSignedIn={() => {
              showToast(accountTexts.signedIn, 'good');
              close();
            }}
          />
        );
      }}
    </FormScreen>
  );
}
