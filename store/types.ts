import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ReplyOrder } from './core/reads/ReplyOrder';
import type { RootState } from './slices';

// Types only, so every folder of the store may import this file.
export type { RootState };

/** What thunks share that is not state. */
export type ThunkExtra = {
  until: (condition: (state: RootState) => boolean) => Promise<void>;
  cachesRestored: () => Promise<void>;
  allRestored: () => Promise<void>;
  currentUserId: () => string | null;
  /** Writes whatever is waiting to be stored. Resolves to the slices that could not be written. */
  saveNow: () => Promise<ReadonlySet<string>>;
  /** Work under way, by key, for a second caller to join. */
  inFlight: Map<string, Promise<boolean>>;
  replyOrder: ReplyOrder;
};

export type Thunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch } & Pick<ThunkExtra, 'saveNow' | 'allRestored'>;

export type Unsubscribe = () => void;
