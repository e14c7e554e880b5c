import { dropKeptPhoto } from '@/lib/device/photoFiles';
import { removeUnusedPhotos } from '@/lib/queries/reportPhotos';
import type { OutboxItem } from '@/lib/rules/reports/outbox';
import { selectUserId } from '../account/slice';
import { unusedPhotosRemoved } from '../outbox/slice';
import type { AppStore, Unsubscribe } from '../types';
import { unsubscribeAll, watch } from '../core/watch';

/** Removes photos that nothing needs any more, from the phone and from Storage. */
export function startPhotoCleanupListener(store: AppStore): Unsubscribe {
  async function dropLocalCopies(items: OutboxItem[], before: OutboxItem[]): Promise<void> {
    const left = before.filter((old) => !items.some(({ id }) => id === old.id));
    // Only once the outbox is stored without them, or a restart would find a report without its photos.
    if (left.length === 0 || (await store.saveNow()).has('outbox')) return;
    await Promise.allSettled(left.flatMap(({ photos }) => photos.map(({ name }) => dropKeptPhoto(name))));
  }

  function removeUnusedUploads(): void {
    const userId = selectUserId(store.getState());
    const keys = store.getState().outbox.unusedPhotoKeys.filter((key) => userId && key.startsWith(userId));
    if (!userId || keys.length === 0) return;
    // After a failure the keys stay, for the next wake-up.
    void Promise.allSettled([
      removeUnusedPhotos(userId, [...new Set(keys)]).then(() => store.dispatch(unusedPhotosRemoved(keys))),
    ]);
  }

  removeUnusedUploads();
  return unsubscribeAll(
    watch(store, (state) => state.outbox.items, dropLocalCopies),
    watch(store, (state) => state.outbox.unusedPhotoKeys, removeUnusedUploads),
    watch(store, (state) => state.appState.refetchCount, removeUnusedUploads),
    watch(store, selectUserId, removeUnusedUploads),
  );
}
