import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { updateAgencySchema } from '../agency';
import { loginSchema } from '../auth';
import { updateClientSchema } from '../client';
import { idSchema, instantInputSchema, validateFields } from '../primitives';
import { createTripSchema } from '../trip';
import { hasRole, updateUserSchema, USER_ROLES } from '../user';

it('converts an instant to UTC with milliseconds', () => {
  expect(instantInputSchema.parse('2026-03-04T23:30:00-05:00')).toBe('2026-03-05T04:30:00.000Z');
  expect(instantInputSchema.parse('2026-03-04T09:00:00.123456Z')).toBe('2026-03-04T09:00:00.123Z');
});

it('lowercases an id', () => {
  const id = randomUUID();
  expect(idSchema.parse(id.toUpperCase())).toBe(id);
});

it('ignores case and surrounding spaces in an email, but not in a password', () => {
  expect(loginSchema.parse({ email: ' Maria@Agency.ORG ', password: ' Secret ' })).toEqual({
    email: 'maria@agency.org',
    password: ' Secret ',
  });
});

it('distinguishes a cleared optional text from an omitted one', () => {
  expect(updateUserSchema.parse({ employeeNumber: '  ' })).toStrictEqual({ employeeNumber: null });
  expect(updateUserSchema.parse({})).toStrictEqual({});
});

it('replaces a time zone alias with its canonical name', () => {
  expect(updateAgencySchema.parse({ timezone: 'US/Eastern' })).toEqual({
    timezone: 'America/New_York',
  });
});

it('reports reversed trip times while other fields are still empty', () => {
  const values = { startAt: '2026-03-04T10:00:00Z', endAt: '2026-03-04T09:00:00Z' };
  expect(validateFields(createTripSchema, values).endAt).toBe(
    'The end time must be after the start time.',
  );
});

it('words numeric range errors for users', () => {
  expect(validateFields(createTripSchema, { miles: 501 }).miles).toBe(
    'Miles must be from 0 to 500.',
  );
  expect(validateFields(updateClientSchema, { lat: 91, lng: 0 }).lat).toBe(
    'Latitude must be between -90 and 90.',
  );
});

it('gives an admin the privileges of a coordinator', () => {
  expect(USER_ROLES.filter((role) => hasRole(role, 'coordinator'))).toEqual([
    'coordinator',
    'admin',
  ]);
});
