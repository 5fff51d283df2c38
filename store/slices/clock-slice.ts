import type { ClockEvent } from '@home-care-clock/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ClockActionState } from '@/lib/clock/clock-action';

import { clearUserData } from './user-data-slice';

interface ClockState {
  action: ClockActionState;
  /** The event that was just saved, while its confirmation is on screen. */
  confirmedEvent: ClockEvent | null;
  /** A clock-in whose visit turned out to be cancelled or moved. */
  conflictingEvent: ClockEvent | null;
}

const initialState: ClockState = {
  action: { phase: 'idle' },
  confirmedEvent: null,
  conflictingEvent: null,
};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    setClockAction(state, action: PayloadAction<ClockActionState>) {
      state.action = action.payload;
      state.confirmedEvent = null;
    },
    setClockComment(state, action: PayloadAction<string>) {
      if (state.action.phase === 'confirming') state.action.event.comment = action.payload;
    },
    confirmClockEvent(state, action: PayloadAction<ClockEvent | null>) {
      state.action = { phase: 'idle' };
      state.confirmedEvent = action.payload;
    },
    dismissClockConfirmation(state) {
      state.confirmedEvent = null;
    },
    setConflictingEvent(state, action: PayloadAction<ClockEvent | null>) {
      state.conflictingEvent = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});

export const {
  setClockAction,
  setClockComment,
  confirmClockEvent,
  dismissClockConfirmation,
  setConflictingEvent,
} = clockSlice.actions;
