import { HOUR_MS, MINUTE_MS } from '../time/instant';

export const EARLY_CLOCK_IN_MS = 15 * MINUTE_MS;
export const LATE_CLOCK_IN_MS = 10 * MINUTE_MS;
export const MISSED_SHIFT_DELAY_MS = 60 * MINUTE_MS;
export const LATE_CLOCK_OUT_MS = 2 * HOUR_MS;

/** The first instant, in epoch milliseconds, at which a shift starting at `start` can be clocked. */
export function getClockInOpeningTime({ start }: { start: string }): number {
  return Date.parse(start) - EARLY_CLOCK_IN_MS;
}

export function isLateForClockIn({ start }: { start: string }, time: number): boolean {
  return time > Date.parse(start) + LATE_CLOCK_IN_MS;
}

/** From this deadline a shift with no clock-in is missed, and a clock-out cannot be repeated. */
export function isPastMissedDeadline({ end }: { end: string }, time: number): boolean {
  return time >= Date.parse(end) + MISSED_SHIFT_DELAY_MS;
}

export function isLateForClockOut({ end }: { end: string }, time: number): boolean {
  return time > Date.parse(end) + LATE_CLOCK_OUT_MS;
}
