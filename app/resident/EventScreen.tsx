import type { ReactElement } from 'react';
import { EventDetail } from '@/components/events/EventDetail';
import { ShareButton } from '@/components/ui/ShareButton';
import { eventTexts } from '@/constants/texts/events';
import { eventMessage } from '@/lib/rules/sharing';
import { eventSource } from '@/store/events/sources';
import type { ScreenProps } from '../navigation/routes';
import { ItemScreen } from '../navigation/ItemScreen';

export const EventScreen = ({ id }: ScreenProps<'event'>): ReactElement => (
  <ItemScreen
    title={eventTexts.title}
    source={eventSource}
    id={id}
    preview={(summary) => <EventDetail event={summary} />}
    actions={(event) => <ShareButton message={eventMessage(event)} />}
  >
    {(event) => <EventDetail event={event} />}
  </ItemScreen>
);
