import { asFailure } from '@/lib/rules/failure';
import type { Page, Timed } from '@/lib/rules/listing';
import type { Identified } from '@/lib/rules/values';
import { applyNow, reload, type Read } from '../reads/load';
import type { Thunk } from '../../types';
import type { Collection } from './createCollection';

export type ItemSource<Item> = {
  collection: Collection<Item>;
  ownerId?: string;
  fetch: (id: string) => Promise<Timed<Page<Item>>>;
};

export const itemRead = <Item extends Identified>(
  { collection, ownerId, fetch }: ItemSource<Item>,
  id: string,
): Read<Timed<Page<Item>>> => ({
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
