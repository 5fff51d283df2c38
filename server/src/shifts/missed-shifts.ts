import { MISSED_SHIFT_DELAY_MS, toIsoString } from '@home-care-clock/domain';
import { sql } from 'kysely';

import { getNextUpdatedAt } from './sql-fragments';
import type { Database } from '../database/tables';

/**
 * Marks every overdue shift that has no clock-in. Safe on several instances at once: a caregiver
 * whom another transaction has locked is left for the next run.
 */
export async function markMissedShifts(database: Database, now: number): Promise<void> {
  const isOverdue = sql<boolean>`
    shifts.status = 'scheduled'
    and shifts.end_at <= ${toIsoString(now - MISSED_SHIFT_DELAY_MS)}
    and not exists (select from time_entries where time_entries.shift_id = shifts.id)
  `;
  await database.transaction().execute(async (transaction) => {
    const caregivers = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', 'in', transaction.selectFrom('shifts').select('caregiverId').where(isOverdue))
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    if (caregivers.length === 0) return;
    await transaction
      .updateTable('shifts')
      .set({ status: 'missed', updatedAt: getNextUpdatedAt(toIsoString(now)) })
      .where(isOverdue)
      .where(sql<boolean>`caregiver_id = any(${caregivers.map(({ id }) => id)})`)
      .execute();
  });
}
