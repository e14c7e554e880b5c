import type { ReactElement } from 'react';
import { Gone } from '@/components/ui/LoadState';
import { Scroll } from '@/components/ui/Scroll';
import { settings } from '@/constants/settings';
import { Screen } from '../navigation/Screen';

export const NotFoundScreen = (): ReactElement => (
  <Screen title={settings.townName}>
    <Scroll>
      <Gone />
    </Scroll>
  </Screen>
);
