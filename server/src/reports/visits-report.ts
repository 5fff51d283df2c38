import type { Readable } from 'node:stream';

import {
  type Agency,
  calculateOverlapMinutes,
  type ClockFlag,
  collectFlags,
  isVoidedEntry,
  needsReview,
  sumPayableMinutes,
  type TimeRange,
} from '@home-care-clock/domain';

import { createCsvStream, type CsvColumns, formatYesNo } from './csv-stream';
import { createLocalTimeFormatter } from './local-time-formatter';
import { readBatches } from './read-batches';
import { type ReportedClockEvent, selectVisitRows, type VisitRow } from './visits-query';
import type { Database } from '../database/tables';

const LABEL_BY_FLAG: Record<ClockFlag, string> = {
  late: 'Late clock-in',
  offline: 'Recorded offline',
  outside_geofence: 'Outside geofence',
  noLocation: 'No location',
  sync_delay: 'Received late',
  clock_skew: 'Phone clock wrong',
  low_accuracy: 'Weak GPS signal',
  mock_location: 'Simulated location',
  late_clock_out: 'Late clock-out',
  rule_violation: 'Conflicts with records',
};

const LABEL_BY_ENTRY_STATUS = { open: 'Open', closed: 'Completed', corrected: 'Corrected' };

function describeVisitStatus({ entry }: VisitRow): string {
  if (!entry) return 'Missed';
  return isVoidedEntry(entry) ? 'Voided' : LABEL_BY_ENTRY_STATUS[entry.status];
}

function describeReviewState({ deviceEvents }: VisitRow): string {
  if (deviceEvents.some((event) => event.isUnreviewed)) return 'Needs review';
  return deviceEvents.some((event) => needsReview(event.flags)) ? 'Reviewed' : 'Not needed';
}

function findClockIn({ deviceEvents }: VisitRow): ReportedClockEvent | undefined {
  return deviceEvents.find(({ kind }) => kind === 'in');
}

function findClockOut({ deviceEvents }: VisitRow): ReportedClockEvent | undefined {
  return deviceEvents.findLast(({ kind }) => kind === 'out');
}

function countMinutes({ entry }: VisitRow): { minutes: number; overlapMinutes: number } {
  return {
    minutes: entry?.minutes ?? 0,
    overlapMinutes: entry ? calculateOverlapMinutes(entry, entry.countedUntil) : 0,
  };
}

function createEventColumns(
  prefix: string,
  findEvent: (visit: VisitRow) => ReportedClockEvent | undefined,
): CsvColumns<VisitRow> {
  return {
    [`${prefix} latitude`]: (visit) => findEvent(visit)?.lat,
    [`${prefix} longitude`]: (visit) => findEvent(visit)?.lng,
    [`${prefix} accuracy (m)`]: (visit) => findEvent(visit)?.accuracyM,
    [`${prefix} distance (m)`]: (visit) => findEvent(visit)?.distanceM,
    [`${prefix} comment`]: (visit) => findEvent(visit)?.comment,
  };
}

function createVisitColumns({ timezone, serviceTypes }: Agency): CsvColumns<VisitRow> {
  const formatLocalTime = createLocalTimeFormatter(timezone);
  const serviceNameByCode = new Map(serviceTypes.map(({ code, name }) => [code, name]));
  return {
    Date: (visit) => formatLocalTime(visit.entry?.clockInAt ?? visit.startAt).slice(0, 10),
    Status: describeVisitStatus,
    'Service code': (visit) => visit.serviceCode,
    Service: (visit) => serviceNameByCode.get(visit.serviceCode),
    Client: (visit) => visit.clientName,
    'Medicaid ID': (visit) => visit.medicaidId,
    Address: (visit) => visit.address,
    Caregiver: (visit) => visit.caregiverName,
    'Employee number': (visit) => visit.employeeNumber,
    'Clock-in': (visit) => formatLocalTime(visit.entry?.clockInAt),
    'Clock-out': (visit) => formatLocalTime(visit.entry?.clockOutAt),
    Minutes: (visit) => visit.entry?.minutes ?? 0,
    'Overlap minutes': (visit) => countMinutes(visit).overlapMinutes,
    'Payable minutes': (visit) => sumPayableMinutes([countMinutes(visit)]),
    'Scheduled start': (visit) => formatLocalTime(visit.startAt),
    'Scheduled end': (visit) => formatLocalTime(visit.endAt),
    'Shift cancelled': (visit) => formatYesNo(visit.shiftStatus === 'cancelled'),
    ...createEventColumns('Clock-in', findClockIn),
    ...createEventColumns('Clock-out', findClockOut),
    Flags: (visit) =>
      collectFlags(visit.deviceEvents)
        .map((flag) => LABEL_BY_FLAG[flag])
        .join(', '),
    Review: describeReviewState,
    'Correction pending': (visit) => formatYesNo(visit.hasPendingCorrection),
    'Original clock-in': (visit) =>
      visit.correction && formatLocalTime(findClockIn(visit)?.deviceTime),
    'Original clock-out': (visit) =>
      visit.correction && formatLocalTime(findClockOut(visit)?.deviceTime),
    'Correction reason': (visit) => visit.correction?.reason,
    'Approved by': (visit) => visit.correction?.approverName,
    'Approved at': (visit) => formatLocalTime(visit.correction?.reviewedAt),
    'Visit ID': (visit) => visit.shiftId,
    'Client ID': (visit) => visit.clientId,
    'Caregiver ID': (visit) => visit.caregiverId,
  };
}

export function streamVisitsReport(database: Database, agency: Agency, range: TimeRange): Readable {
  const visits = readBatches(database, selectVisitRows(agency.id, range));
  return createCsvStream(createVisitColumns(agency), visits);
}
