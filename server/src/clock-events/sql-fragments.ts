import { type ClockEvent, clockEventSchema } from '@home-care-clock/domain';
import { sql } from 'kysely';

import { buildRecordJson } from '../database/record-json';

const CLOCK_EVENT_JSON = buildRecordJson('clockEvents', clockEventSchema);

/** The clock events of the current `shifts` row, in `compareClockEvents` order. */
export const SHIFT_EVENTS_JSON = sql<ClockEvent[]>`array_to_json(array(
  select ${CLOCK_EVENT_JSON} from clock_events
  where clock_events.shift_id = shifts.id
  order by clock_events.device_time, clock_events.kind, clock_events.id
))`;
