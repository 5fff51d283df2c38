import { ApiError, hasRole, type UserRole } from '@home-care-clock/domain';

import type { CallerContext, PublicContext } from './handler-types';

export function getRecord<Item>(
  records: Map<string, Item>,
  id: string,
  isVisible: (record: Item) => boolean = () => true,
): Item {
  const record = records.get(id);
  if (record && isVisible(record)) return record;
  throw new ApiError('not_found', `No record with id ${id} is visible to the caller`);
}

export function filterRecords<Item>(
  records: Map<string, Item>,
  predicate: (record: Item) => boolean,
): Item[] {
  return [...records.values()].filter(predicate);
}

interface CreateOptions<Item> {
  id: string;
  isOwnRecord(record: Item): boolean;
  /** Runs only for a new `id`, so that a retry is never checked against the rules again. */
  buildRecord(): NoInfer<Item>;
}

export function createRecordOnce<Item>(
  context: PublicContext,
  records: Map<string, Item>,
  { id, isOwnRecord, buildRecord }: CreateOptions<Item>,
): Item {
  if (!records.has(id)) {
    records.set(id, buildRecord());
    context.markCreated();
  }
  const record = getRecord(records, id);
  if (isOwnRecord(record)) return record;
  throw new ApiError('id_conflict', `id ${id} belongs to the record of another user`);
}

export function requireRole({ caller }: CallerContext, role: UserRole): void {
  if (!hasRole(caller.role, role)) throw new ApiError('forbidden', `Role ${role} is required`);
}

/** A caregiver sees their own records, and a coordinator those of the whole agency. */
export function canSeeRecordsOf({ state, caller }: CallerContext, ownerId: string): boolean {
  return hasRole(caller.role, 'coordinator')
    ? state.users.get(ownerId)?.agencyId === caller.agencyId
    : ownerId === caller.id;
}
