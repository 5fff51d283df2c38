import { useLocalSearchParams } from 'expo-router';

import { useTimezone } from '@/contexts/profile-context';
import type { VisitFormType } from '@/hooks/navigation';
import { useMissingDownload } from '@/hooks/sync/use-missing-download';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { getDraftKey } from '@/lib/drafts/draft';
import type { LoadedData } from '@/lib/load-state';
import type { SubmittedRecord } from '@/lib/records/submitted-record';
import {
  type CorrectionState,
  getCorrectionState,
  listVisitRecords,
} from '@/lib/records/visit-records';
import type { Visit } from '@/lib/visits/visit';
import { selectSubmittedRecords } from '@/store/selectors/records';
import { selectVisit } from '@/store/selectors/visits';
import { downloadVisit } from '@/store/thunks/sync';

/** The user's own visit that the route's `id` names, from the cache. */
export function useRouteVisit(): LoadedData<Visit> {
  const { id: shiftId } = useLocalSearchParams<{ id: string }>();
  const dispatch = useStoreDispatch();
  const visit = useStoreSelector((state) => selectVisit(state, shiftId));
  const loadState = useMissingDownload({
    queryKey: ['downloadVisit', shiftId],
    isMissing: !visit,
    downloadData: () => dispatch(downloadVisit(shiftId)),
    subjectName: 'visit',
  });
  return { data: visit, loadState };
}

export interface VisitRecords extends CorrectionState {
  /** Notes, incidents and trips. */
  records: SubmittedRecord[];
  hasDraft: (formType: VisitFormType) => boolean;
}

export function useVisitRecords(visit: Visit, now: number): VisitRecords {
  const allRecords = useStoreSelector(selectSubmittedRecords);
  const drafts = useStoreSelector((state) => state.userData.drafts.forms);
  return {
    ...getCorrectionState(visit, allRecords, now),
    records: listVisitRecords(visit, allRecords, useTimezone()),
    hasDraft: (formType) => getDraftKey(formType, visit.shift.id) in drafts,
  };
}
