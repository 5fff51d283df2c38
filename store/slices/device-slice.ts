import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ConnectionStatus } from '@/lib/api/transport';
import type { AppStatus, BiometricType } from '@/lib/services';

interface DeviceState extends ConnectionStatus {
  appStatus: AppStatus;
  /** Null unless strong biometrics are enrolled. */
  biometricType: BiometricType | null;
  /** Records that wait on this phone for their owners to sign in. */
  signedOutRecordCount: number;
}

const initialState: DeviceState = {
  appStatus: 'active',
  biometricType: null,
  signedOutRecordCount: 0,
  isOffline: false,
  serverTimeOffsetMs: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateDeviceState(state, action: PayloadAction<Partial<Omit<DeviceState, 'appStatus'>>>) {
      Object.assign(state, action.payload);
    },
    setAppStatus(state, action: PayloadAction<AppStatus>) {
      state.appStatus = action.payload;
    },
  },
});

export const { updateDeviceState, setAppStatus } = deviceSlice.actions;
