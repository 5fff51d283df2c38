import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createEntryTimes, instantArbitrary } from './fixtures';
import { MINUTE_MS } from '../../time/instant';
import { calculateMinutes } from '../derive-time-entry';
import { assignOverlapMinutes, sumPayableMinutes } from '../entry-overlap';

it.each([
  { name: 'back-to-back visits', windows: ['10:00-12:00', '08:00-10:00'], expected: [0, 0] },
  { name: 'a partial overlap', windows: ['09:45-12:00', '08:00-10:00'], expected: [0, 15] },
  {
    name: 'nested visits',
    windows: ['08:00-16:00', '09:00-10:00', '15:30-17:00'],
    expected: [0, 60, 30],
  },
  { name: 'open entries', windows: ['08:00', '09:00-11:00', '10:00'], expected: [0, 0, 0] },
])('gives shared minutes to the earlier clock-in for $name', ({ windows, expected }) => {
  const entries = windows.map((window) =>
    createEntryTimes(window.slice(0, 5), window.slice(6) || null),
  );
  expect(assignOverlapMinutes(entries).map(({ overlapMinutes }) => overlapMinutes)).toEqual(
    expected,
  );
});

it('pays each worked minute exactly once', () => {
  const entryArbitrary = fc
    .record({ shiftId: fc.uuid(), clockInAt: instantArbitrary, clockOutAt: instantArbitrary })
    .map((entry) => ({ ...entry, minutes: calculateMinutes(entry.clockInAt, entry.clockOutAt) }));
  fc.assert(
    fc.property(fc.array(entryArbitrary), (entries) => {
      const workedMinutes = entries.flatMap(({ clockInAt, minutes }) =>
        Array.from({ length: minutes }, (_, index) => Date.parse(clockInAt) + index * MINUTE_MS),
      );
      expect(sumPayableMinutes(assignOverlapMinutes(entries))).toBe(new Set(workedMinutes).size);
    }),
    { numRuns: 500 },
  );
});
