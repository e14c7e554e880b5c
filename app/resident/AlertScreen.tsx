import type { ReactElement } from 'react';
import { AlertDetail } from '@/components/alerts/AlertDetail';
import { alertTexts } from '@/constants/texts/alerts';
import { alertSource } from '@/store/alerts/sources';
import type { ScreenProps } from '../navigation/routes';
import { ItemScreen } from '../navigation/ItemScreen';

export const AlertScreen = ({ id }: ScreenProps<'alert'>): ReactElement => (
  <ItemScreen title={alertTexts.title} source={alertSource} id={id}>
    {(alert) => <AlertDetail alert={alert} details={alert} />}
  </ItemScreen>
);
