import { useLocalSearchParams } from 'expo-router';

import { useApi } from '@/hooks/remote/use-api';
import { useRemoteData } from '@/hooks/remote/use-remote-data';
import { type RemoteWrite, useRemoteWrite } from '@/hooks/remote/use-remote-write';
import { fetchVisitRecords } from '@/lib/api/fetch-visit-records';
import type { LoadedData } from '@/lib/load-state';
import { convertServerRecords, type SubmittedRecord } from '@/lib/records/submitted-record';
import { buildVisit, type Visit } from '@/lib/visits/visit';

/** The visit that the route's `id` names, whoever its caregiver is, from the server. */
export function useAgencyVisit(): LoadedData<Visit> {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sendRequest } = useApi();
  return useRemoteData(['agencyVisit', id], async () => {
    const shift = await sendRequest('getShift', { params: { id } });
    return buildVisit(shift, shift.clockEvents);
  });
}

/** The corrections, notes and incidents of any caregiver's visit. */
export function useAgencyVisitRecords(shiftId: string): LoadedData<SubmittedRecord[]> {
  const { sendRequest } = useApi();
  return useRemoteData(['agencyVisitRecords', shiftId], () =>
    fetchVisitRecords(sendRequest, { shiftId }).then(convertServerRecords),
  );
}

export function useShiftCancellation(): RemoteWrite<string> {
  const { sendRequest } = useApi();
  return useRemoteWrite((id: string) => sendRequest('cancelShift', { params: { id } }));
}
