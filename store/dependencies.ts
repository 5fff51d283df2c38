import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { SendRequest, Transport } from '@/lib/api/transport';
import type { TriggerTask } from '@/lib/async/retrying-task';
import type { BackgroundTracker } from '@/lib/auth/background-tracker';
import type { SessionStore } from '@/lib/auth/session-store';
import type { Services } from '@/lib/services';
import type { SyncEngine } from '@/lib/sync/sync-engine';
import type { UserStorage } from '@/lib/sync/user-storage';

import type { RootState } from './root-reducer';

/** What exists only while a user is signed in. */
export interface UserContext extends UserStorage {
  userId: string;
  sendRequest: SendRequest;
  sync: SyncEngine;
  /** Aborted when the user's session ends. */
  controller: AbortController;
}

/** The extra argument of every thunk and listener. */
export interface StoreDependencies {
  readonly services: Services;
  readonly transport: Transport;
  readonly sessionStore: SessionStore;
  readonly backgroundTracker: BackgroundTracker;
  /** Serializes restoring, starting and ending a session. */
  readonly sessionMutex: Mutex;
  /** Sends the pending clock events of deactivated users. */
  readonly triggerRecovery: TriggerTask;
  user: UserContext | null;
  /** Aborted to stop the clock action in progress. */
  clockActionController: AbortController | null;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

export function requireUser({ user }: StoreDependencies): UserContext {
  if (!user) throw new Error('dependencies.user is null: no user is signed in');
  return user;
}
