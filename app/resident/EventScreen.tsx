import type { ReactElement } from 'react';
import { EventDetail } from '@/components/events/EventDetail';
import { eventTexts } from '@/constants/texts/events';
import { eventSource } from '@/store/content/sources';
import type { RouteParams } from '../navigation/routes';
import { ItemScreen } from '../navigation/ItemScreen';

export const EventScreen = ({ id }: RouteParams): ReactElement => (
  <ItemScreen title={eventTexts.title} source={eventSource} id={id}>
    {(event) => <EventDetail event={event} />}
  </ItemScreen>
);
