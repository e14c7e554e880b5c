import type { ReducersMapObject, Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Disk } from './persistence/persisted';
import type { ReplyOrder } from './reads/ReplyOrder';
import type { LaterState, RootState } from './state';

export type { RootState };

/** What thunks share that is not state. */
export type Services = {
  until: (condition: (state: RootState) => boolean) => Promise<void>;
  /** Writes whatever is waiting to be stored. Resolves to the slices that could not be written. */
  saveNow: () => Promise<ReadonlySet<string>>;
  /** Work under way, by key, for a second caller to join. */
  flights: Map<string, Promise<boolean>>;
  replyOrder: ReplyOrder;
};

export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  saveNow: Services['saveNow'];
  /** Safe to repeat: a slice that is already there stays as it is. */
  addSlices: (slices: (disk: Disk) => ReducersMapObject<LaterState>) => void;
};
export type Stop = () => void;
