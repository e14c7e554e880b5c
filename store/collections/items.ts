import type { Page, Timed } from '@/lib/rules/listing';
import type { Identified } from '@/lib/rules/values';
import type { Read } from '../reads/load';
import type { Collection } from './createCollection';

export type ItemSource<Item> = { collection: Collection<Item>; fetch: (id: string) => Promise<Timed<Page<Item>>> };

export const itemRead = <Item extends Identified>(
  { collection, fetch }: ItemSource<Item>,
  id: string,
): Read<Timed<Page<Item>>> => ({
  key: `${collection.name}/${id}`,
  fetch: () => fetch(id),
  apply:
    ({ items, serverTime }) =>
    (dispatch) => {
      dispatch(collection.delivered({ serverTime, items, goneId: items.length === 0 ? id : undefined }));
    },
});
