import type { ComponentType, ReactElement } from 'react';
import { SignInNeeded } from '@/components/account/SignInNeeded';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { Scroll } from '@/components/ui/Scroll';
import { accountTexts } from '@/constants/texts/account';
import { reportTexts } from '@/constants/texts/reports';
import { staffTexts } from '@/constants/texts/staff';
import { useAppSelector } from '@/hooks/useStore';
import { useRefreshedUser } from '@/hooks/useUser';
import type { User } from '@/lib/rules/account/user';
import { isRestored } from '@/store/core/persistence';
import type { RouteName, ScreenProps } from './routes';
import { Screen } from './Screen';

type PrivateScreen<Name extends RouteName> = ComponentType<ScreenProps<Name> & { user: User }>;

export const forStaff = <Name extends RouteName>(
  roles: User['role'][],
  Private: PrivateScreen<Name>,
): ComponentType<ScreenProps<Name>> => signedIn<Name>(Private, roles);

/** Only explains: it is the database that refuses. Without `roles`, any account will do. */
export function signedIn<Name extends RouteName>(
  Private: PrivateScreen<Name>,
  roles?: User['role'][],
): ComponentType<ScreenProps<Name>> {
  return function SignedIn(params: ScreenProps<Name>): ReactElement {
    const user = useRefreshedUser(roles !== undefined);
    const isKnown = useAppSelector((state) => isRestored(state.account));
    if (user && (!roles || roles.includes(user.role)))
      return <Private key={`${user.id}/${user.departmentId}`} {...params} user={user} />;
    return (
      <Screen title={roles ? staffTexts.title : reportTexts.listTitle}>
        <Scroll>
          {!isKnown && <Placeholder />}
          {user && <Notice icon="lock" title={accountTexts.staffOnly} />}
          {isKnown && !user && <SignInNeeded />}
        </Scroll>
      </Screen>
    );
  };
}
