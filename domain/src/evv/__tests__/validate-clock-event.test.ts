import { describe, expect, it } from 'vitest';

import { createEntryTimes, createEvent, SHIFT, toInstant } from './fixtures';
import type { ClockKind } from '../../schemas/clock-event';
import { type ClockRuleContext, validateClockEvent } from '../validate-clock-event';

function findViolation(
  kind: ClockKind,
  deviceTime: string,
  context: Partial<ClockRuleContext> = {},
) {
  return validateClockEvent(
    { kind, deviceTime },
    { shift: SHIFT, shiftEvents: [], otherEntries: [], ...context },
  );
}

const shiftEvents = [createEvent('in', '09:00')];

describe('a clock-in', () => {
  it('is allowed from 15 minutes before the start', () => {
    expect(findViolation('in', toInstant('08:45', -1))).toBe('shift_moved');
    expect(findViolation('in', toInstant('08:45'))).toBeNull();
  });

  it('is allowed until 60 minutes after the end', () => {
    expect(findViolation('in', toInstant('12:00', -1))).toBeNull();
    expect(findViolation('in', toInstant('12:00'))).toBe('shift_missed');
  });

  it('is judged at its deviceTime, although the shift has since been marked missed', () => {
    expect(findViolation('in', SHIFT.start, { shift: { ...SHIFT, status: 'missed' } })).toBeNull();
  });

  it('may coincide with the clock-out of the previous visit', () => {
    const otherEntries = [createEntryTimes('07:00', '09:00')];
    expect(findViolation('in', toInstant('09:00', -1), { otherEntries })).toBe(
      'time_entry_overlap',
    );
    expect(findViolation('in', toInstant('09:00'), { otherEntries })).toBeNull();
  });

  it('is a repeat, not a missed shift, when the shift has a clock-in', () => {
    expect(findViolation('in', toInstant('12:30'), { shiftEvents })).toBe('already_clocked_in');
  });

  it('reports the first of several broken rules', () => {
    const otherEntries = [createEntryTimes('06:00', null), createEntryTimes('07:00', '10:00')];
    const context = { shiftEvents, otherEntries };
    const shift = { ...SHIFT, status: 'cancelled' } as const;
    expect(findViolation('in', toInstant('08:00'), { ...context, shift })).toBe('shift_cancelled');
    expect(findViolation('in', toInstant('08:00'), context)).toBe('shift_moved');
    expect(findViolation('in', toInstant('12:00'), { otherEntries })).toBe('shift_missed');
    expect(findViolation('in', SHIFT.start, context)).toBe('time_entry_already_open');
  });
});

describe('a clock-out', () => {
  it('needs a clock-in', () => {
    expect(findViolation('out', SHIFT.end)).toBe('not_clocked_in');
  });

  it('is allowed however late it is', () => {
    expect(findViolation('out', toInstant('23:59'), { shiftEvents })).toBeNull();
  });

  it('is a repeat after another clock-out', () => {
    const context = { shiftEvents: [...shiftEvents, createEvent('out', '09:05')] };
    expect(findViolation('out', SHIFT.end, context)).toBe('already_clocked_out');
  });

  it.each(['13:00', null])('may coincide with the clock-in of a visit ending at %s', (outTime) => {
    const context = { shiftEvents, otherEntries: [createEntryTimes('11:00', outTime)] };
    expect(findViolation('out', toInstant('11:00'), context)).toBeNull();
    expect(findViolation('out', toInstant('11:00', 1), context)).toBe('time_entry_overlap');
  });
});
