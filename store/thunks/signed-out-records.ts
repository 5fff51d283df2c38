import { recoverClockEvents } from '@/lib/outbox/clock-event-recovery';
import { countUnsentRecords } from '@/lib/outbox/outbox-storage';
import type { AppThunk } from '@/store/dependencies';
import { updateDeviceState } from '@/store/slices/device-slice';

function countSignedOutRecords(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(
      updateDeviceState({
        signedOutRecordCount: await countUnsentRecords(services.keyValueStorage),
      }),
    );
  };
}

/** Sends what deactivated users left unsent, and keeps the sign-in screen's count current. */
export function recoverDeactivatedRecords(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    if (!dependencies.user) await dispatch(countSignedOutRecords());
    await recoverClockEvents(dependencies.services, dependencies.transport);
    if (!dependencies.user) await dispatch(countSignedOutRecords());
  };
}
