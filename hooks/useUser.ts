import type { User } from '@/lib/rules/account/user';
import { userRead } from '@/store/account/actions';
import { useRead } from './useRead';
import { useAppSelector } from './useStore';

export const useUser = (): User | null => useAppSelector((state) => state.account.user);

/** For screens that depend on the role: it is read again whenever they come into view. */
export function useRefreshedUser(dependsOnRole = true): User | null {
  const user = useUser();
  useRead(userRead(user?.id ?? ''), { isWanted: dependsOnRole && user !== null });
  return user;
}
