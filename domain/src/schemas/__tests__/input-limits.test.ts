import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';
import type { z } from 'zod';

import { updateAgencySchema } from '../agency';
import { updateClientSchema } from '../client';
import { createClockEventSchema } from '../clock-event';
import { createCorrectionSchema } from '../correction';
import { createIncidentSchema } from '../incident';
import { createNoteSchema } from '../note';
import { validateFields } from '../primitives';
import { createShiftSchema } from '../shift';
import { createTripSchema } from '../trip';
import { updateUserSchema } from '../user';

type Boundary = [field: string, limit: string, acceptedValue: unknown, rejectedValue: unknown];

const id = randomUUID();
const START = '2026-03-04T09:00:00.000Z';
const END = '2026-03-04T11:00:00.000Z';

function describeBoundaries(
  name: string,
  schema: z.ZodType,
  validValues: object,
  boundaries: Boundary[],
) {
  describe(name, () => {
    it.each(boundaries)('limits %s: %s', (field, _limit, acceptedValue, rejectedValue) => {
      expect(validateFields(schema, { ...validValues, [field]: acceptedValue })).toEqual({});
      const fieldErrors = validateFields(schema, { ...validValues, [field]: rejectedValue });
      expect(Object.keys(fieldErrors)).toEqual([field]);
    });
  });
}

/** The default `character` takes two UTF-16 code units and counts as one. */
function createLengthBoundaries(
  field: string,
  min: number,
  max: number,
  character = '🙂',
): Boundary[] {
  return [
    [field, `at least ${min} characters`, character.repeat(min), character.repeat(min - 1)],
    [field, `at most ${max} characters`, character.repeat(max), character.repeat(max + 1)],
  ];
}

function createIds(count: number) {
  return Array.from({ length: count }, () => randomUUID());
}

describeBoundaries(
  'a note',
  createNoteSchema,
  { id, shiftId: id, dictated: false, createdAt: START },
  [...createLengthBoundaries('text', 1, 5000), ['text', 'not blank', ' a ', ' \n ']],
);

describeBoundaries(
  'an incident',
  createIncidentSchema,
  {
    id,
    shiftId: null,
    clientId: id,
    type: 'fall',
    severity: 'low',
    occurredAt: START,
    description: 'Slipped in the hall',
    photoIds: [],
  },
  [
    ...createLengthBoundaries('description', 10, 4000),
    ['photoIds', 'at most 5', createIds(5), createIds(6)],
    ['photoIds', 'distinct', [id], [id, id]],
    ['severity', 'a known value', 'high', 'critical'],
  ],
);

describeBoundaries(
  'a trip',
  createTripSchema,
  {
    id,
    clientId: null,
    purpose: 'pickup',
    fromText: 'Home',
    toText: 'Pharmacy',
    startAt: START,
    endAt: END,
    miles: 4,
  },
  [
    ['miles', 'at least 0', 0, -0.1],
    ['miles', 'at most 500', 500, 500.1],
    ['miles', 'a number', 12.5, NaN],
    ['endAt', 'after startAt', '2026-03-04T09:00:00.001Z', START],
    ['endAt', 'compared as an instant', '2026-03-04T05:00:00-05:00', '2026-03-04T10:00:00+02:00'],
  ],
);

describeBoundaries(
  'a shift',
  createShiftSchema,
  { id, clientId: id, caregiverId: id, start: START, end: END, tasks: [] },
  [
    ['end', 'after start', '2026-03-04T09:00:00.001Z', START],
    ['end', 'at most 24 hours', '2026-03-05T09:00:00.000Z', '2026-03-05T09:00:00.001Z'],
    ['tasks', 'at most 50', createIds(50), createIds(51)],
  ],
);

describeBoundaries(
  'a correction',
  createCorrectionSchema,
  { id, shiftId: id, proposedIn: START, proposedOut: END, reason: 'Forgot' },
  [
    ...createLengthBoundaries('reason', 1, 1000),
    ['proposedIn', 'from 2000', '2000-01-01T00:00:00Z', '1999-12-31T23:59:59Z'],
    ['proposedIn', 'before 2200', '2199-12-31T23:59:59Z', '2200-01-01T00:00:00Z'],
    ['proposedIn', 'with an offset', '2026-03-04T09:00:00-05:00', '2026-03-04T09:00:00'],
    ['proposedIn', 'an existing date', '2028-02-29T09:00:00Z', '2026-02-29T09:00:00Z'],
  ],
);

describeBoundaries(
  'a clock event',
  createClockEventSchema,
  {
    id,
    shiftId: id,
    kind: 'in',
    deviceTime: START,
    deviceSentAt: START,
    lat: 39,
    lng: -84,
    accuracyM: 5,
    offline: false,
  },
  [
    ['lat', 'at most 90', 90, 90.01],
    ['lat', 'at least -90', -90, -90.01],
    ['lat', 'present with lng', 0, null],
    ['lng', 'at most 180', 180, 180.01],
    ['lng', 'at least -180', -180, -180.01],
    ['accuracyM', 'not negative', 0, -1],
    ['deviceTime', 'from the Unix epoch', '1970-01-01T00:00:00Z', '1969-12-31T23:59:59Z'],
    ['comment', 'at most 1000 characters', 'a'.repeat(1000), 'a'.repeat(1001)],
    ['comment', 'storable', 'a', 'a\0'],
  ],
);

describeBoundaries('a client', updateClientSchema, { lng: 0 }, [
  ['lat', 'not 0, 0', 0.1, 0],
  ['lat', 'present with lng', 51.5, undefined],
]);

describeBoundaries('a user', updateUserSchema, {}, [
  ...createLengthBoundaries('password', 10, 200, 'a'),
  ['email', 'an address', "o'neil+care@agency.org", 'agency.org'],
]);

const serviceType = { code: 'T1019', name: 'Personal care' };

describeBoundaries('agency settings', updateAgencySchema, {}, [
  ['geofenceMeters', 'at least 25', 25, 24],
  ['geofenceMeters', 'at most 5000', 5000, 5001],
  ['geofenceMeters', 'whole', 150, 150.5],
  ['timezone', 'an IANA zone', 'America/Chicago', 'America/Dayton'],
  ['payPeriodAnchorDate', 'an existing date', '2028-02-29', '2026-02-29'],
  ['serviceTypes', 'at least one', [serviceType], []],
  [
    'serviceTypes',
    'distinct codes',
    [serviceType],
    [serviceType, { ...serviceType, code: 't1019' }],
  ],
]);
