import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppDatabase } from '../database/AppDatabase';
import type { Services } from '../services/Services';
import type { TaskQueue } from '../utils/TaskQueue';
import type { RootState } from './rootReducer';

export type { RootState };

export interface ThunkContext extends Services {
  database: AppDatabase;
  /** Serialises each read-modify-write of stored data. */
  writeQueue: TaskQueue;
  /** Writes the persisted slices now. Resolves false if the write failed. */
  flushPersistedState: () => Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;
