import type { ReactElement } from 'react';
import { AlertDetail } from '@/components/alerts/AlertDetail';
import { ShareButton } from '@/components/ui/ShareButton';
import { alertTexts } from '@/constants/texts/alerts';
import { alertMessage } from '@/lib/rules/sharing';
import { alertSource } from '@/store/alerts/sources';
import type { ScreenProps } from '../navigation/routes';
import { ItemScreen } from '../navigation/ItemScreen';

export const AlertScreen = ({ id }: ScreenProps<'alert'>): ReactElement => (
  <ItemScreen
    title={alertTexts.title}
    source={alertSource}
    id={id}
    actions={(alert) => <ShareButton message={alertMessage(alert)} />}
    preview={(summary) => <AlertDetail alert={summary} />}
  >
    {(alert) => <AlertDetail alert={alert} details={alert} />}
  </ItemScreen>
);
