import type { ClientSummary, Review, ShiftSummary, UserSummary } from '@home-care-clock/domain';
import { type RawBuilder, sql } from 'kysely';

import type { ColumnName } from './tables';

// Correlated subqueries that build the nested objects of API records. Each takes the outer
// query's id column, and yields null where that column is null.

export function selectUserSummary(userId: ColumnName): RawBuilder<UserSummary> {
  return sql`(
    select json_build_object('id', summary_user.id, 'displayName', summary_user.display_name)
    from users summary_user where summary_user.id = ${sql.ref(userId)}
  )`;
}

export function selectClientSummary(clientId: ColumnName): RawBuilder<ClientSummary> {
  return sql`(
    select json_build_object('id', summary_client.id, 'name', summary_client.name)
    from clients summary_client where summary_client.id = ${sql.ref(clientId)}
  )`;
}

export function selectShiftSummary(
  shiftId: Extract<ColumnName, `${string}.shiftId`>,
): RawBuilder<ShiftSummary> {
  return sql`(
    select json_build_object(
      'id', shifts.id,
      'start', format_instant(shifts.start_at),
      'end', format_instant(shifts.end_at),
      'client', ${selectClientSummary('shifts.clientId')},
      'caregiver', ${selectUserSummary('shifts.caregiverId')}
    )
    from shifts where shifts.id = ${sql.ref(shiftId)}
  )`;
}

export function selectReview(
  subjectId: 'clockEvents.id' | 'incidents.id',
): RawBuilder<Review | null> {
  const foreignKey = subjectId === 'incidents.id' ? 'reviews.incidentId' : 'reviews.clockEventId';
  return sql`(
    select json_build_object(
      'id', reviews.id,
      'reviewer', ${selectUserSummary('reviews.reviewerId')},
      'comment', reviews.comment,
      'createdAt', format_instant(reviews.created_at)
    )
    from reviews where ${sql.ref(foreignKey)} = ${sql.ref(subjectId)}
  )`;
}
