import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createArrivalOrdersArbitrary, createEvent } from './fixtures';
import type { ClockEventTiming } from '../derive-time-entry';
import { type PlannedTimeEntry, planTimeEntries } from '../plan-time-entries';

/** Stores `events` one at a time, as a server does, and returns the entries by shift id. */
function applyEvents(events: ClockEventTiming[]) {
  const entries: Record<string, PlannedTimeEntry> = {};
  events.forEach(({ shiftId }, index) => {
    const shiftEvents = events.slice(0, index + 1).filter((event) => event.shiftId === shiftId);
    const otherEntries = Object.values(entries).filter((entry) => entry.shiftId !== shiftId);
    for (const entry of planTimeEntries(shiftEvents, otherEntries)) entries[entry.shiftId] = entry;
  });
  return entries;
}

const CLOCK_INS = [
  createEvent('in', '08:00', { shiftId: 'first' }),
  createEvent('in', '14:00', { shiftId: 'third' }),
  createEvent('in', '11:00', { shiftId: 'second' }),
];

it('opens only the earliest deferred entry when the open one closes', () => {
  expect(
    applyEvents([...CLOCK_INS, createEvent('out', '10:00', { shiftId: 'first' })]),
  ).toMatchObject({
    first: { status: 'closed' },
    second: { status: 'open', deferred: false },
    third: { status: 'open', deferred: true },
  });
});

it('closes a deferred entry on its own clock-out', () => {
  expect(
    applyEvents([...CLOCK_INS, createEvent('out', '15:00', { shiftId: 'third' })]),
  ).toMatchObject({
    first: { status: 'open', deferred: false },
    second: { status: 'open', deferred: true },
    third: { status: 'closed', deferred: false, minutes: 60 },
  });
});

it('keeps one open entry undeferred and the same closed entries in every arrival order', () => {
  const filterEntries = (events: ClockEventTiming[], status: string) =>
    Object.values(applyEvents(events)).filter((entry) => entry.status === status);
  fc.assert(
    fc.property(
      createArrivalOrdersArbitrary('first', 'second', 'third', 'fourth'),
      ([events, reorderedEvents]) => {
        const openEntries = filterEntries(events, 'open');
        expect(openEntries.filter(({ deferred }) => !deferred)).toHaveLength(
          Math.min(1, openEntries.length),
        );
        expect(new Set(filterEntries(reorderedEvents, 'closed'))).toEqual(
          new Set(filterEntries(events, 'closed')),
        );
      },
    ),
    { numRuns: 500 },
  );
});
