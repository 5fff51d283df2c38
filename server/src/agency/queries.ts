import type { Agency } from '@home-care-clock/domain';

import type { Database } from '../database/tables';

/**
 * Runs `operation` in a transaction that holds the agency's row. This serializes the changes whose
 * rules span rows. Clock events and other records do not wait for the lock.
 */
export function withLockedAgency<Result>(
  database: Database,
  agencyId: string,
  operation: (transaction: Database, agency: Agency) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const agency = await transaction
      .selectFrom('agencies')
      .selectAll()
      .where('id', '=', agencyId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    return operation(transaction, agency);
  });
}

export function saveAgency(transaction: Database, { id, ...settings }: Agency): Promise<Agency> {
  return transaction
    .updateTable('agencies')
    .set({ ...settings, serviceTypes: JSON.stringify(settings.serviceTypes) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the clients whose default service is no longer offered to the agency's default. */
export async function clearRemovedServiceCodes(
  transaction: Database,
  { id, serviceTypes }: Agency,
): Promise<void> {
  const serviceCodes = serviceTypes.map(({ code }) => code);
  await transaction
    .updateTable('clients')
    .set({ defaultServiceCode: null })
    .where('agencyId', '=', id)
    .where('defaultServiceCode', 'not in', serviceCodes)
    .execute();
}
