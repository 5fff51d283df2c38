import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createArrivalOrdersArbitrary,
  createCorrectionEvents,
  createEvent,
  toInstant,
} from './fixtures';
import {
  calculateMinutes,
  canCancelShift,
  deriveShiftStatus,
  deriveTimeEntry,
} from '../derive-time-entry';

const clockIn = createEvent('in', '09:00');
const clockOut = createEvent('out', '11:00');

it.each([
  [29_999, 0],
  [30_000, 1],
  [89_999, 1],
  [-3_600_000, 0],
])('rounds %i ms to %i minutes', (durationMs, expected) => {
  expect(calculateMinutes(toInstant('09:00'), toInstant('09:00', durationMs))).toBe(expected);
});

describe('deriveTimeEntry', () => {
  it('makes no entry without a clock-in', () => {
    expect(deriveTimeEntry([])).toBeNull();
    expect(deriveTimeEntry([clockOut])).toBeNull();
  });

  it('opens an entry on a clock-in', () => {
    expect(deriveTimeEntry([clockIn])).toMatchObject({
      status: 'open',
      clockOutId: null,
      minutes: 0,
    });
  });

  it('spans the earliest clock-in and the latest clock-out', () => {
    const events = [createEvent('in', '09:10'), clockOut, clockIn, createEvent('out', '09:05')];
    expect(deriveTimeEntry(events)).toEqual({
      shiftId: 'shift',
      clockInId: clockIn.id,
      clockOutId: clockOut.id,
      clockInAt: clockIn.deviceTime,
      clockOutAt: clockOut.deviceTime,
      minutes: 120,
      status: 'closed',
    });
  });

  it('gives the same entry for every arrival order, never with negative minutes', () => {
    fc.assert(
      fc.property(createArrivalOrdersArbitrary('shift'), ([events, reorderedEvents]) => {
        const entry = deriveTimeEntry(events);
        expect(deriveTimeEntry(reorderedEvents)).toEqual(entry);
        expect(entry?.minutes ?? 0).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  it('follows the latest approved correction, whatever the device events', () => {
    const latestCorrection = createCorrectionEvents('09:30', '10:15', '15:00');
    const earlierCorrection = createCorrectionEvents('08:00', '12:00', '14:00');
    fc.assert(
      fc.property(createArrivalOrdersArbitrary('shift'), ([events]) => {
        const entry = deriveTimeEntry([...latestCorrection, ...events, ...earlierCorrection]);
        expect(entry).toMatchObject({ status: 'corrected', minutes: 45 });
      }),
    );
  });
});

it.each([
  ['no events', [], true],
  ['a clock-in', [clockIn], false],
  ['a clock-out alone', [clockOut], false],
  ['device events with equal times', [clockIn, createEvent('out', '09:00')], false],
  ['a corrected entry', createCorrectionEvents('09:00', '09:01', '12:00'), false],
  ['a voided entry', [clockIn, ...createCorrectionEvents('09:00', '09:00', '12:00')], true],
])('decides whether a shift with %s can be cancelled', (_name, events, expected) => {
  expect(canCancelShift(events)).toBe(expected);
});

it.each([
  ['scheduled', 'open', 'in_progress'],
  ['in_progress', 'closed', 'completed'],
  ['missed', null, 'missed'],
  ['missed', 'open', 'in_progress'],
  ['missed', 'corrected', 'completed'],
  ['cancelled', 'closed', 'cancelled'],
] as const)('moves a %s shift whose entry is %s to %s', (shiftStatus, status, expected) => {
  expect(deriveShiftStatus(shiftStatus, status && { status })).toBe(expected);
});
