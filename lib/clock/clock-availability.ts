import {
  type ClockKind,
  compareEntries,
  getClockInOpeningTime,
  isPastMissedDeadline,
  overlapsRange,
  type TimeRange,
} from '@home-care-clock/domain';

import { getVisitStatus, isClockedIn, type Visit } from '@/lib/visits/visit';

/** What the clock button of a visit does. */
export type ClockAvailability = 'too_early' | 'clock_in' | 'clock_out' | 'clock_out_again' | 'none';

export const CLOCK_KIND_BY_AVAILABILITY: Record<ClockAvailability, ClockKind | null> = {
  too_early: null,
  clock_in: 'in',
  clock_out: 'out',
  clock_out_again: 'out',
  none: null,
};

export function getClockAvailability(
  visit: Visit,
  allVisits: readonly Visit[],
  now: number,
): ClockAvailability {
  const { shift, entry } = visit;
  if (!entry) {
    if (getVisitStatus(visit, now) !== 'scheduled') return 'none';
    return now < getClockInOpeningTime(shift) ? 'too_early' : 'clock_in';
  }
  if (entry.status === 'open') return 'clock_out';
  if (entry.status === 'corrected' || isPastMissedDeadline(shift, now)) return 'none';
  const hasLaterClockIn = allVisits.some(
    (other) => other.entry && compareEntries(other.entry, entry) > 0,
  );
  return hasLaterClockIn ? 'none' : 'clock_out_again';
}

/** The visit with the earliest open clock-in. */
export function findOpenVisit(visits: readonly Visit[]): Visit | undefined {
  const [entry] = visits
    .filter(isClockedIn)
    .flatMap((visit) => visit.entry ?? [])
    .sort(compareEntries);
  return entry && visits.find((visit) => visit.entry === entry);
}

/** The visits of `day`, any that is clocked in, and one just after midnight that is open for clock-in. */
export function listTodayVisits(visits: readonly Visit[], day: TimeRange, now: number): Visit[] {
  return visits.filter(
    (visit) =>
      overlapsRange(visit.shift, day) ||
      isClockedIn(visit) ||
      (visit.shift.start >= day.to && now >= getClockInOpeningTime(visit.shift)),
  );
}

/** The visit that Today's button acts on. `todayVisits` is in start order. */
export function findClockTarget(todayVisits: readonly Visit[], now: number): Visit | undefined {
  return (
    findOpenVisit(todayVisits) ??
    todayVisits.find(
      (visit) => getVisitStatus(visit, now) === 'scheduled' && now < Date.parse(visit.shift.end),
    )
  );
}
