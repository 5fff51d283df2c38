import { randomUUID } from 'node:crypto';

import {
  agencySettingsSchema,
  ApiError,
  createUserSchema,
  DEFAULT_GEOFENCE_METERS,
  DEFAULT_SERVICE_TYPES,
  type Profile,
  toZonedDateTime,
} from '@home-care-clock/domain';
import { type z } from 'zod';

import { hashPassword } from '../auth/password-hash';
import { getProfile } from '../auth/queries';
import type { Database } from '../database/tables';

export const newAgencySchema = agencySettingsSchema.pick({ name: true, timezone: true }).extend({
  adminName: createUserSchema.shape.displayName,
  adminEmail: createUserSchema.shape.email,
  adminPassword: createUserSchema.shape.password,
});

/** Creates an agency and its first admin. Biweekly pay periods start on this week's Monday. */
export async function createAgency(
  database: Database,
  input: z.input<typeof newAgencySchema>,
  now: number,
): Promise<Profile> {
  const { name, timezone, adminName, adminEmail, adminPassword } = newAgencySchema.parse(input);
  const passwordHash = await hashPassword(adminPassword);
  const agencyId = randomUUID();
  return database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('agencies')
      .values({
        id: agencyId,
        name,
        timezone,
        geofenceMeters: DEFAULT_GEOFENCE_METERS,
        payPeriodType: 'biweekly',
        payPeriodAnchorDate: toZonedDateTime(now, timezone).startOf('week').toFormat('yyyy-MM-dd'),
        serviceTypes: JSON.stringify(DEFAULT_SERVICE_TYPES),
        phone: '',
      })
      .execute();
    const admin = await transaction
      .insertInto('users')
      .values({
        id: randomUUID(),
        agencyId,
        role: 'admin',
        displayName: adminName,
        email: adminEmail,
        passwordHash,
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!admin) throw new ApiError('duplicate_email', `An account already uses ${adminEmail}`);
    return getProfile(transaction, admin.id);
  });
}
