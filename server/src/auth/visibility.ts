import { ApiError, hasRole, type UserRole } from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';

import type { Caller } from './caller';
import type { ColumnName } from '../database/tables';

export function assertRole(caller: Caller, requiredRole: UserRole): void {
  if (!hasRole(caller.role, requiredRole)) {
    throw new ApiError('forbidden', `Role ${requiredRole} is required, not ${caller.role}`);
  }
}

/**
 * Restricts a table to the caller's agency and, for a caregiver, to the rows in which
 * `ownerColumn` is their id.
 */
export function isVisibleToCaller(caller: Caller, ownerColumn: ColumnName): RawBuilder<boolean> {
  const [table] = ownerColumn.split('.');
  const isInAgency = sql<boolean>`${sql.ref(`${table}.agencyId`)} = ${caller.agencyId}`;
  return hasRole(caller.role, 'coordinator')
    ? isInAgency
    : sql`(${isInAgency} and ${sql.ref(ownerColumn)} = ${caller.id})`;
}

/** Whether the current `shifts` row entitles its caregiver to the client's details. */
export const SHIFT_GRANTS_CLIENT_ACCESS = sql<boolean>`(
  shifts.status <> 'cancelled'
  or (select true from time_entries where time_entries.shift_id = shifts.id) is true
)`;

/** Restricts `clients` to those whose details the caller may read. */
export function isClientVisibleToCaller(caller: Caller): RawBuilder<boolean> {
  const isInAgency = sql<boolean>`clients.agency_id = ${caller.agencyId}`;
  if (hasRole(caller.role, 'coordinator')) return isInAgency;
  return sql`(${isInAgency} and exists (
    select from shifts
    where shifts.client_id = clients.id
      and shifts.caregiver_id = ${caller.id}
      and ${SHIFT_GRANTS_CLIENT_ACCESS}
  ))`;
}
