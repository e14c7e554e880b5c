import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EventRow } from '@/components/events/EventRow';
import { Chips } from '@/components/ui/Chips';
import { commonTexts } from '@/constants/texts/common';
import { eventTexts } from '@/constants/texts/events';
import { useList } from '@/hooks/useList';
import type { CategoryFilter, Period } from '@/lib/rules/events/event';
import { eventList } from '@/store/events/sources';
import { ListScreen } from '../navigation/ListScreen';

export function EventsScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>('upcoming');
  const [category, setCategory] = useState<CategoryFilter>('all');
  const list = useList(eventList(period, category));
  const empty = eventTexts.empty[period];
  return (
    <ListScreen
      title={commonTexts.tabs.events}
      list={list}
      renderRow={(event) => <EventRow event={event} hasThumbnail />}
      empty={{ icon: 'calendar', title: category === 'all' ? empty : eventTexts.emptyInCategory(empty) }}
      header={
        <View className="mb-1 gap-2">
          <Chips
            label={eventTexts.periodLabel}
            options={eventTexts.periods}
            value={period}
            onChange={setPeriod}
            stretch
          />
          <Chips
            label={eventTexts.categoryLabel}
            options={{ all: eventTexts.allCategories, ...eventTexts.categories }}
            value={category}
            onChange={setCategory}
          />
        </View>
      }
    />
  );
}
