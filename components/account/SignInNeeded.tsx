import type { ReactElement } from 'react';
import { links } from '@/constants/links';
import { accountTexts } from '@/constants/texts/account';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useAppSelector } from '@/hooks/useStore';
import { selectOutboxOf } from '@/store/outbox/slice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function SignInNeeded(): ReactElement {
  const openLink = useOpenLink();
  const ended = useAppSelector((state) => state.account.endedSession);
  const unsent = useAppSelector((state) => (ended ? selectOutboxOf(state, ended.userId).length : 0));
  const hasExpired = ended?.reason === 'expired';
  return (
    <Notice
      icon="lock"
      title={hasExpired ? accountTexts.signInAgain(unsent) : accountTexts.signInNeeded}
      help={hasExpired ? accountTexts.keptForYou : undefined}
    >
      <Button label={accountTexts.signIn} onPress={() => openLink(links.signIn)} />
    </Notice>
  );
}
