import { useApi } from '@/hooks/remote/use-api';
import { type RemoteData, useRemoteData } from '@/hooks/remote/use-remote-data';
import { type RemoteWrite, useRemoteWrite } from '@/hooks/remote/use-remote-write';
import { fetchVisitRecords } from '@/lib/api/fetch-visit-records';
import { convertServerRecords, type SubmittedRecord } from '@/lib/records/submitted-record';
import { buildVisit, type Visit } from '@/lib/visits/visit';

/** Any caregiver's visit, from the server. */
export function useAgencyVisit(id: string): RemoteData<Visit> {
  const { sendRequest } = useApi();
  return useRemoteData(['agencyVisit', id], async () => {
    const shift = await sendRequest('getShift', { params: { id } });
    return buildVisit(shift, shift.clockEvents);
  });
}

/** The corrections, notes and incidents of any caregiver's visit. */
export function useAgencyVisitRecords(shiftId: string): RemoteData<SubmittedRecord[]> {
  const { sendRequest } = useApi();
  return useRemoteData(['agencyVisitRecords', shiftId], () =>
    fetchVisitRecords(sendRequest, { shiftId }).then(convertServerRecords),
  );
}

export function useShiftCancellation(): RemoteWrite<string> {
  const { sendRequest } = useApi();
  return useRemoteWrite((id: string) => sendRequest('cancelShift', { params: { id } }));
}
