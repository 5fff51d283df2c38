import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { parseTripForm, type TripFormValues, validateTripForm } from '../trip-form';

const VALUES: TripFormValues = {
  purpose: 'pickup',
  clientId: null,
  fromText: 'Home',
  toText: 'Pharmacy',
  startAt: '2027-03-04T15:00:00.000Z',
  endAt: '2027-03-04T15:20:00.000Z',
  distanceMode: 'odometer',
  miles: '',
  odometerStart: '45,210.1',
  odometerEnd: '45,222.4',
};

test('subtracts odometer readings without a floating-point remainder', () => {
  expect(parseTripForm(VALUES, randomUUID()).miles).toBe(12.3);
});

test.each<[Partial<TripFormValues>, string[]]>([
  [{ odometerEnd: '45,710.1' }, []],
  [{ odometerEnd: '45,710.2' }, ['odometerEnd']],
  [{ odometerEnd: '45,210' }, ['odometerEnd']],
  [{ odometerStart: '' }, ['odometerStart']],
  [{ distanceMode: 'miles', miles: '501' }, ['miles']],
  [{ distanceMode: 'miles', miles: '', endAt: VALUES.startAt }, ['endAt', 'miles']],
])('reports %j at the fields %j', (changes, expectedFields) => {
  expect(Object.keys(validateTripForm({ ...VALUES, ...changes }, randomUUID()))).toEqual(
    expectedFields,
  );
});
