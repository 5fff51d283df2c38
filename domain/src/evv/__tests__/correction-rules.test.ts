import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createCorrectionEvents,
  createEntryTimes,
  createEvent,
  SHIFT,
  toInstant,
} from './fixtures';
import type { ApiError } from '../../api/errors';
import { DAY_MS } from '../../time/instant';
import {
  assertValidCorrection,
  buildCorrectionEvents,
  canDecideCorrection,
  type CorrectionContext,
  validateCorrectionTimes,
} from '../correction-rules';
import { deriveTimeEntry } from '../derive-time-entry';

const NOW = Date.parse(toInstant('18:00'));

function findErrorCode(
  inTime: string,
  outTime: string,
  context: Partial<CorrectionContext>,
  now = NOW,
) {
  const times = { proposedIn: toInstant(inTime), proposedOut: toInstant(outTime) };
  try {
    assertValidCorrection(
      times,
      { shift: SHIFT, shiftEvents: [], otherEntries: [], ...context },
      now,
    );
    return null;
  } catch (error) {
    return (error as ApiError).code;
  }
}

it.each([
  ['end now', toInstant('09:00'), toInstant('18:00'), []],
  ['end in the future', toInstant('09:00'), toInstant('18:00', 1), ['proposedOut']],
  ['start in the future', toInstant('18:00', 1), toInstant('19:00'), ['proposedIn']],
  ['are equal', toInstant('09:00'), toInstant('09:00'), []],
  ['are reversed', toInstant('09:00'), toInstant('09:00', -1), ['proposedOut']],
  ['span 24 hours', toInstant('09:00', -DAY_MS), toInstant('09:00'), []],
  ['span over 24 hours', toInstant('09:00', -DAY_MS), toInstant('09:00', 1), ['proposedOut']],
])('validates proposed times that %s', (_name, proposedIn, proposedOut, expectedFields) => {
  expect(Object.keys(validateCorrectionTimes({ proposedIn, proposedOut }, NOW))).toEqual(
    expectedFields,
  );
});

describe('assertValidCorrection', () => {
  it('rejects invalid times', () => {
    expect(findErrorCode('11:00', '09:00', {})).toBe('validation_failed');
  });

  it('accepts a claim for an unclocked visit once the shift has ended', () => {
    const endTime = Date.parse(SHIFT.end);
    expect(findErrorCode('09:00', '10:00', {}, endTime - 1)).toBe('shift_not_ended');
    expect(findErrorCode('09:00', '10:00', {}, endTime)).toBeNull();
  });

  it('accepts closing an open entry before the shift has ended', () => {
    const shiftEvents = [createEvent('in', '09:00')];
    expect(findErrorCode('09:00', '10:00', { shiftEvents }, Date.parse(SHIFT.end) - 1)).toBeNull();
  });

  it.each(['13:00', null])('rejects a new overlap with an entry ending at %s', (outTime) => {
    const otherEntries = [createEntryTimes('11:00', outTime)];
    expect(findErrorCode('09:00', '11:00', { otherEntries })).toBeNull();
    expect(findErrorCode('09:00', '11:01', { otherEntries })).toBe('time_entry_overlap');
    expect(findErrorCode('12:00', '12:00', { otherEntries })).toBeNull();
  });

  it('lets an existing overlap stay or shrink, but not grow or move', () => {
    const context = {
      shiftEvents: [createEvent('in', '09:00'), createEvent('out', '11:30')],
      otherEntries: [createEntryTimes('11:00', '13:00')],
    };
    expect(findErrorCode('08:50', '11:30', context)).toBeNull();
    expect(findErrorCode('09:00', '11:10', context)).toBeNull();
    expect(findErrorCode('09:00', '11:31', context)).toBe('time_entry_overlap');
    expect(findErrorCode('12:50', '14:00', context)).toBe('time_entry_overlap');
  });
});

it.each([
  ['caregiver', 'another user', false],
  ['coordinator', 'another user', true],
  ['coordinator', 'reviewer', false],
  ['admin', 'reviewer', true],
] as const)('decides whether a %s may review the hours of %s', (role, userId, expected) => {
  expect(canDecideCorrection({ id: 'reviewer', role }, { userId })).toBe(expected);
});

it('builds events that supersede a correction approved by a server with a later clock', () => {
  const shiftEvents = createCorrectionEvents('08:00', '12:00', '18:05');
  const correction = {
    id: 'correction',
    shiftId: 'shift',
    userId: 'caregiver',
    proposedIn: SHIFT.start,
    proposedOut: SHIFT.end,
  };
  const events = buildCorrectionEvents(correction, shiftEvents, NOW, randomUUID);
  expect(events).toMatchObject([
    { kind: 'in', source: 'correction', flags: [] },
    { kind: 'out', source: 'correction', flags: [] },
  ]);
  expect(deriveTimeEntry([...events, ...shiftEvents])).toMatchObject({
    status: 'corrected',
    minutes: 120,
  });
});
