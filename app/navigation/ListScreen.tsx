import type { ReactElement } from 'react';
import { ListView, type ListViewProps } from '@/components/ui/ListView';
import type { Identified } from '@/lib/rules/values';
import { Screen } from './Screen';

export const ListScreen = <Item extends Identified>({
  title,
  ...view
}: ListViewProps<Item> & { title: string }): ReactElement => (
  <Screen title={title} onRefresh={view.list.refresh}>
    <ListView {...view} />
  </Screen>
);
