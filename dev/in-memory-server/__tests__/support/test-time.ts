import { MINUTE_MS, toIsoString } from '@home-care-clock/domain';

const START_TIME = Date.parse('2026-03-04T14:00:00Z');

/** Contract tests give every time as the minutes since the start of the test. */
export function toInstant(minute: number) {
  return toIsoString(START_TIME + minute * MINUTE_MS);
}

export function toRange(fromMinute: number, toMinute: number) {
  return { from: toInstant(fromMinute), to: toInstant(toMinute) };
}
