import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type SessionEvent,
  type SessionState,
  transitionSession,
} from '@/lib/auth/session-machine';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting' } as SessionState,
  reducers: {
    sendSessionEvent: (state, action: PayloadAction<SessionEvent>) =>
      transitionSession(state, action.payload),
  },
});

export const { sendSessionEvent } = sessionSlice.actions;
