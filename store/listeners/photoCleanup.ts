import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { SECOND } from '@/constants/durations';
import { logError } from '@/lib/device/log';
import { dropKeptPhoto, dropScratchFiles, listKeptPhotos } from '@/lib/device/photoFiles';
import { selectUserId } from '../account/slice';
import { unsubscribeAll, watch } from '../core/watch';
import { runCleanup } from '../outbox/changes';
import { recoverPhotos } from '../outbox/photos';
import type { AppStore, RootState, Unsubscribe } from '../types';

// Time for a form, here or in another browser tab, to store the name of a photo that it has just kept.
const GRACE = 2 * SECOND;

const withPhotos = v.object({ photos: v.array(v.string()) });

/** As one text, so that typing in a form changes nothing. */
const selectNeededPhotos = createSelector(
  [
    (state: RootState) => state.outbox.items,
    (state: RootState) => state.drafts.items,
    (state: RootState) => state.pickerVisit.recovered,
  ],
  (queued, drafts, recovered) =>
    [...queued, ...drafts.map(({ values }) => values)]
      .flatMap((holder) => (v.is(withPhotos, holder) ? holder.photos : []))
      .concat(recovered)
      .sort()
      .join(),
);

/** Removes the photos on the phone that no draft and no queued report names. */
function startSweeping(store: AppStore): Unsubscribe {
  const timers = new Set<ReturnType<typeof setTimeout>>();

  function later(work: () => Promise<void>): void {
    const timer = setTimeout(() => {
      timers.delete(timer);
      work().catch((error) => logError('remove unused photos', error));
    }, GRACE);
    timers.add(timer);
  }

  async function dropUnneeded(names: string[]): Promise<void> {
    await store.allRestored();
    const needed = selectNeededPhotos(store.getState());
    // Only once the phone has stored that they are not needed, or a restart would find a report without its photos.
    const failed = await store.saveNow();
    if (failed.has('outbox') || failed.has('drafts')) return;
    await Promise.all(names.filter((name) => !needed.includes(name)).map(dropKeptPhoto));
  }

  async function sweepLeftovers(): Promise<void> {
    if (store.getState().pickerVisit.form === null) dropScratchFiles();
    const names = await listKeptPhotos();
    if (names.length > 0) later(() => dropUnneeded(names));
  }

  void store
    .allRestored()
    .then(() => store.dispatch(recoverPhotos()))
    .catch((error) => logError('recover a photo', error))
    .then(() => later(sweepLeftovers));
  return unsubscribeAll(
    watch(store, selectNeededPhotos, (_needed, before) => before && later(() => dropUnneeded(before.split(',')))),
    () => timers.forEach(clearTimeout),
  );
}

/** Removes what nothing needs any more, from the phone and from the server. */
export function startPhotoCleanupListener(store: AppStore): Unsubscribe {
  const running = new Set<string>();

  function runCleanups(): void {
    for (const cleanup of store.getState().outbox.cleanups) {
      if (cleanup.ownerId !== selectUserId(store.getState()) || running.has(cleanup.id)) continue;
      running.add(cleanup.id);
      void store
        .dispatch(runCleanup(cleanup))
        .catch((error) => logError('tidy up after a report', error))
        .finally(() => running.delete(cleanup.id));
    }
  }

  runCleanups();
  return unsubscribeAll(
    watch(store, (state) => state.outbox.cleanups, runCleanups),
    watch(store, (state) => state.appState.refetchCount, runCleanups),
    watch(store, selectUserId, runCleanups),
    startSweeping(store),
  );
}
