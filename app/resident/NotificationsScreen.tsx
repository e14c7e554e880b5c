import type { ReactElement } from 'react';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { Placeholder } from '@/components/ui/Placeholder';
import { Scroll } from '@/components/ui/Scroll';
import { notificationTexts } from '@/constants/texts/notifications';
import { useAppSelector } from '@/hooks/useStore';
import { isRestored } from '@/store/core/persistence';
import { Screen } from '../navigation/Screen';

export function NotificationsScreen(): ReactElement {
  const isReady = useAppSelector((state) => isRestored(state.push));
  return (
    <Screen title={notificationTexts.title}>
      <Scroll>{isReady ? <NotificationSettings /> : <Placeholder />}</Scroll>
    </Screen>
  );
}
