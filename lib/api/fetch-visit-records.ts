import {
  type CorrectionDetail,
  fetchAllPages,
  type Incident,
  MINUTE_MS,
  type Note,
  type RouteInput,
} from '@home-care-clock/domain';

import type { SendRequest } from './transport';

/** A full page takes longer than other responses on a weak signal. */
export const LIST_OPTIONS = { timeoutMs: MINUTE_MS };

export async function fetchVisitRecords(
  sendRequest: SendRequest,
  filter: RouteInput<'listNotes'>['query'],
): Promise<{ corrections: CorrectionDetail[]; notes: Note[]; incidents: Incident[] }> {
  const [corrections, notes, incidents] = await Promise.all([
    fetchAllPages((page) =>
      sendRequest('listCorrections', { query: { ...filter, ...page } }, LIST_OPTIONS),
    ),
    fetchAllPages((page) =>
      sendRequest('listNotes', { query: { ...filter, ...page } }, LIST_OPTIONS),
    ),
    fetchAllPages((page) =>
      sendRequest('listIncidents', { query: { ...filter, ...page } }, LIST_OPTIONS),
    ),
  ]);
  return { corrections, notes, incidents };
}
