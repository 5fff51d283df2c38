import type { TimeRange } from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';

import type { ColumnName } from './tables';

interface RecordFilters extends Partial<TimeRange> {
  userId?: string;
  shiftId?: string;
}

/** The column that each filter applies to. `from` and `to` apply to `time`. */
interface FilterColumns {
  time: ColumnName;
  userId: ColumnName;
  shiftId?: ColumnName;
}

/** The condition for the optional filters that lists of visit records share. */
export function matchesRecordFilters(
  { from, to, userId, shiftId }: RecordFilters,
  columns: FilterColumns,
): RawBuilder<boolean> {
  const conditions = [sql`true`];
  if (from) conditions.push(sql`${sql.ref(columns.time)} >= ${from}`);
  if (to) conditions.push(sql`${sql.ref(columns.time)} < ${to}`);
  if (userId) conditions.push(sql`${sql.ref(columns.userId)} = ${userId}`);
  if (shiftId && columns.shiftId) conditions.push(sql`${sql.ref(columns.shiftId)} = ${shiftId}`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}
