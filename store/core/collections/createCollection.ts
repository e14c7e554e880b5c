import { createAction, type ActionCreatorWithPayload, type Reducer } from '@reduxjs/toolkit';
import type { Identified } from '@/lib/rules/values';
import type { StoredFormat } from '../storedFormat';
import { collectionFormat, type CollectionOptions } from './collectionFormat';
import {
  afterConfirmation,
  afterDelivery,
  emptyCollection,
  type CollectionState,
  type Confirmation,
  type Delivery,
} from './state';

export type Collection<Item> = {
  name: string;
  reducer: Reducer<CollectionState<Item>>;
  select: (state: object) => CollectionState<Item>;
  delivered: ActionCreatorWithPayload<Delivery<Item>>;
  confirmed: ActionCreatorWithPayload<Confirmation>;
};

/** Holds each item once. The dashboard, the list and the detail all select from it. */
export function createCollection<Item extends Identified>(name: string, emptiedBy: string[] = []): Collection<Item> {
  type State = CollectionState<Item>;
  const delivered = createAction<Delivery<Item>>(`${name}/delivered`);
  const confirmed = createAction<Confirmation>(`${name}/confirmed`);
  return {
    name,
    delivered,
    confirmed,
    select: (state) => (state as Record<string, State>)[name] as State,
    reducer: (state = emptyCollection, action) => {
      if (delivered.match(action)) return afterDelivery(state, action.payload);
      if (confirmed.match(action)) return afterConfirmation(state, action.payload);
      return emptiedBy.includes(action.type) ? emptyCollection : state;
    },
  };
}

export const createPersistedCollection = <Item extends Identified>(
  name: string,
  options: CollectionOptions<Item>,
  emptiedBy?: string[],
): Collection<Item> & { format: StoredFormat<CollectionState<Item>> } => ({
  ...createCollection<Item>(name, emptiedBy),
  format: collectionFormat(options),
});
