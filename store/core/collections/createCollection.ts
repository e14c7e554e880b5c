import { createAction, type ActionCreatorWithPayload, type Reducer } from '@reduxjs/toolkit';
import * as v from 'valibot';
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
  type Summarise,
} from './state';

export type Collection<Item> = {
  name: string;
  /** Whether its items are summaries, with the whole ones in `details`. */
  hasDetails: boolean;
  reducer: Reducer<CollectionState<Item>>;
  select: (state: object) => CollectionState<Item>;
  delivered: ActionCreatorWithPayload<Delivery<Item>>;
  confirmed: ActionCreatorWithPayload<Confirmation>;
};

/** Holds each item once. The dashboard, the list and the detail all select from it. */
export function createCollection<Item extends Identified>(
  name: string,
  emptiedBy: string[] = [],
  summarise?: Summarise<Item>,
): Collection<Item> {
  type State = CollectionState<Item>;
  const delivered = createAction<Delivery<Item>>(`${name}/delivered`);
  const confirmed = createAction<Confirmation>(`${name}/confirmed`);
  return {
    name,
    hasDetails: !!summarise,
    delivered,
    confirmed,
    select: (state) => (state as Record<string, State>)[name] as State,
    reducer: (state = emptyCollection, action) => {
      if (delivered.match(action)) return afterDelivery(state, action.payload, summarise ?? ((item) => item));
      if (confirmed.match(action)) return afterConfirmation(state, action.payload);
      return emptiedBy.includes(action.type) ? emptyCollection : state;
    },
  };
}

export function createPersistedCollection<Item extends Identified, Whole extends Item = Item>(
  name: string,
  options: CollectionOptions<Item, Whole>,
  emptiedBy?: string[],
): Collection<Item> & { format: StoredFormat<CollectionState<Item>> } {
  const { schema, details } = options;
  const summarise = details && ((item: Item): Item => (details.field in item ? v.parse(schema, item) : item));
  return { ...createCollection(name, emptiedBy, summarise), format: collectionFormat(options) };
}
