import { createSlice, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';

import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/preferences/preferences';
import type { UserData } from '@/lib/sync/user-storage';

/** Mirrors what the phone stores for the signed-in user. */
interface UserDataState extends UserData {
  preferences: Preferences;
}

const initialState: UserDataState = {
  cache: {
    visits: {},
    corrections: {},
    notes: {},
    incidents: {},
    trips: {},
    notifications: {},
    metadata: {},
  },
  outbox: { records: [], unreadableCount: 0 },
  drafts: { forms: {} },
  preferences: DEFAULT_PREFERENCES,
};

export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {
    /** Batched, so that one save or acknowledgement renders once however much it changes. */
    updateUserData: {
      prepare: prepareAutoBatched<Partial<UserDataState>>(),
      reducer(state, action: PayloadAction<Partial<UserDataState>>) {
        Object.assign(state, action.payload);
      },
    },
    clearUserData: () => initialState,
  },
});

export const { updateUserData, clearUserData } = userDataSlice.actions;
