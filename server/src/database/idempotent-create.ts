import { ApiError } from '@home-care-clock/domain';

import { isDatabaseUnavailable, isPrimaryKeyViolation } from './database-errors';

/** The result of a route with `createsRecord`: 201 when `created`, otherwise 200. */
export interface CreateResult<Item> {
  record: Item;
  created: boolean;
}

export interface CreateOperations<Item> {
  id: string;
  /** Finds the record with `id`, but only if it is the caller's own. */
  findRecord: () => Promise<Item | undefined>;
  /** Checks the rules and inserts, in a statement or transaction of its own. */
  insertRecord: () => Promise<unknown>;
}

export function createIdConflictError(id: string): ApiError {
  return new ApiError('id_conflict', `id ${id} belongs to another record`);
}

/** Inserts a record once, however often and however concurrently its request is repeated. */
export async function createIdempotently<Item>({
  id,
  findRecord,
  insertRecord,
}: CreateOperations<Item>): Promise<CreateResult<Item>> {
  const storedRecord = await findRecord();
  if (storedRecord) return { record: storedRecord, created: false };

  try {
    await insertRecord();
  } catch (error) {
    if (isDatabaseUnavailable(error)) throw error;
    // A concurrent duplicate can fail on any rule or constraint, not only on the primary key.
    const concurrentRecord = await findRecord();
    if (concurrentRecord) return { record: concurrentRecord, created: false };
    throw isPrimaryKeyViolation(error) ? createIdConflictError(id) : error;
  }

  const record = await findRecord();
  if (!record) throw new Error(`findRecord did not return the inserted record with id ${id}`);
  return { record, created: true };
}
