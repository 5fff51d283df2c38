import { sql } from 'kysely';

/**
 * The predicate of the index `time_entries_open_or_long`. Any other entry ends within 24 hours of
 * its clock-in, which bounds the search for entries that overlap an instant.
 */
export const IS_OPEN_OR_LONG_ENTRY = sql<boolean>`(status = 'open' or minutes >= 1440)`;

const PRECEDING_CLOCK_OUT = sql`
  select max(clock_out_at) from time_entries preceding
  where user_id = time_entries.user_id
    and (clock_in_at, shift_id) < (time_entries.clock_in_at, time_entries.shift_id)
`;

/** The `countedUntil` argument of `calculateOverlapMinutes` for the current `time_entries` row. */
export const COUNTED_UNTIL = sql<string | null>`greatest(
  (${PRECEDING_CLOCK_OUT} and clock_in_at >= time_entries.clock_in_at - interval '24 hours'),
  (${PRECEDING_CLOCK_OUT} and ${IS_OPEN_OR_LONG_ENTRY})
)`;
