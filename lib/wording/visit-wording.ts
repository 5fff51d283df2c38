import { isLateForClockIn, isVoidedEntry, type ShiftStatus } from '@home-care-clock/domain';

import { getVisitStatus, type Visit } from '@/lib/visits/visit';

import type { StatusLabel } from './status-label';

export const SHIFT_STATUS_LABELS: Record<ShiftStatus, StatusLabel> = {
  scheduled: { label: 'Scheduled', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  missed: { label: 'Missed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
export const VOIDED_LABEL: StatusLabel = { label: 'Not worked', tone: 'neutral' };
const OVERDUE_LABEL: StatusLabel = { label: 'No clock-in', tone: 'warning' };

export const NEXT_VISIT_LABEL: StatusLabel = { label: 'Next', tone: 'info' };

export function describeVisitStatus(visit: Visit, now: number): StatusLabel {
  const status = getVisitStatus(visit, now);
  if (status === 'completed' && isVoidedEntry(visit.entry)) return VOIDED_LABEL;
  return status === 'scheduled' && isLateForClockIn(visit.shift, now)
    ? OVERDUE_LABEL
    : SHIFT_STATUS_LABELS[status];
}
