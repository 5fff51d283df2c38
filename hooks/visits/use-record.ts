import { hasErrorCode } from '@home-care-clock/domain';

import { goBack, openVisitForm, type VisitFormType } from '@/hooks/navigation';
import { useMissingDownload } from '@/hooks/sync/use-missing-download';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { LoadState } from '@/lib/load-state';
import { logError } from '@/lib/log-error';
import { getRecordShiftId, type RecordType } from '@/lib/outbox/outbox-record';
import type { SubmittedRecord } from '@/lib/records/submitted-record';
import { selectSubmittedRecords } from '@/store/selectors/records';
import { selectVisit } from '@/store/selectors/visits';
import { discardRejectedRecord } from '@/store/thunks/records';
import { downloadVisit, sendApiRequest } from '@/store/thunks/sync';

const FORM_TYPE_BY_RECORD_TYPE: Partial<Record<RecordType, VisitFormType>> = {
  clockEvent: 'correction',
  correction: 'correction',
  note: 'note',
  incident: 'incident',
  trip: 'trip',
};

export interface RecordView {
  record: SubmittedRecord | undefined;
  clientName: string | undefined;
  loadState: LoadState;
  /** Opens the form that replaces a rejected record. Null when it has none. */
  editRecord: (() => void) | null;
  discardRecord: () => void;
}

export function useRecord(id: string): RecordView {
  const dispatch = useStoreDispatch();
  const record = useStoreSelector(selectSubmittedRecords).find(({ payload }) => payload.id === id);
  const shiftId = record && getRecordShiftId(record);
  const formType = record && FORM_TYPE_BY_RECORD_TYPE[record.type];

  // Only a notification links to a record that is not on the phone, and that is a correction.
  const downloadCorrection = (): Promise<void> =>
    dispatch(sendApiRequest('getCorrection', { params: { id } })).then(
      (correction) => dispatch(downloadVisit(correction.shiftId)),
      (error: unknown) => (hasErrorCode(error, 'not_found') ? undefined : Promise.reject(error)),
    );

  return {
    record,
    clientName: useStoreSelector((state) => selectVisit(state, shiftId)?.shift.client.name),
    loadState: useMissingDownload({
      queryKey: ['downloadCorrection', id],
      isMissing: !record,
      downloadData: downloadCorrection,
      subjectName: 'request',
    }),
    editRecord: formType && shiftId ? () => openVisitForm(formType, shiftId, id) : null,
    discardRecord() {
      goBack();
      dispatch(discardRejectedRecord(id)).catch(logError);
    },
  };
}
