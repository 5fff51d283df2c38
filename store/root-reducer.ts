import { combineSlices } from '@reduxjs/toolkit';

import { clockSlice } from './slices/clock-slice';
import { deviceSlice } from './slices/device-slice';
import { sessionSlice } from './slices/session-slice';
import { userDataSlice } from './slices/user-data-slice';

export const rootReducer = combineSlices(sessionSlice, deviceSlice, userDataSlice, clockSlice);

export type RootState = ReturnType<typeof rootReducer>;
