import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const none = { top: 0, right: 0, bottom: 0, left: 0 };

/** A browser keeps a page without viewport-fit=cover clear of notches, so there is nothing to measure. */
export const SafeArea = ({ children }: PropsWithChildren): ReactElement => (
  <SafeAreaInsetsContext value={none}>{children}</SafeAreaInsetsContext>
);
