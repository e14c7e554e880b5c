import { asFailure } from '@/lib/rules/failure';
import type { Page, Timed } from '@/lib/rules/listing';
import type { Identified } from '@/lib/rules/values';
import { applyNow, reload, type Read } from '../reads/load';
import type { Thunk } from '../../types';
import type { Collection } from './createCollection';

/** `Item` is what the collection lists: the whole item, or its summary. */
export type ItemSource<Whole, Item = Whole> = {
  collection: Collection<Item>;
  ownerId?: string;
  fetch: (id: string) => Promise<Timed<Page<Whole>>>;
};

export const itemRead = <Whole extends Item, Item extends Identified = Whole>(
  { collection, ownerId, fetch }: ItemSource<Whole, Item>,
  id: string,
): Read<Timed<Page<Whole>>> => ({
  key: [collection.name, id, ownerId].join('/'),
  ownerId,
  fetch: () => fetch(id),
  apply:
    ({ items, serverTime }) =>
    (dispatch) => {
      dispatch(collection.delivered({ serverTime, items, goneId: items.length === 0 ? id : undefined }));
    },
});

/** For a write that returns the item as it now is. After a refusal the item is read again, to show why. */
export const writeItem =
  <Item extends Identified>(
    source: ItemSource<Item>,
    id: string,
    send: () => Promise<Timed<Page<Item>>>,
  ): Thunk<Promise<Item | undefined>> =>
  async (dispatch) => {
    const read = itemRead(source, id);
    try {
      const reply = await send();
      dispatch(applyNow(read, reply));
      return reply.items[0];
    } catch (error) {
      if (asFailure(error).hasResponse) await dispatch(reload(read));
      throw error;
    }
  };
