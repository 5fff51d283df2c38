import { type Page, type RouteRequest, type Trip, tripSchema } from '@home-care-clock/domain';
import type { SelectQueryBuilder } from 'kysely';

import { isVisibleToCaller } from '../auth/visibility';
import { selectClientSummary } from '../database/json-fragments';
import { fetchPage } from '../database/pagination';
import { matchesRecordFilters } from '../database/record-filters';
import type { Database, Tables } from '../database/tables';
import type { RequestContext } from '../http/request-context';

const TRIP_COLUMNS = tripSchema.omit({ client: true }).keyof().options;

function selectTrips(database: Database): SelectQueryBuilder<Tables, 'trips', Trip> {
  return database
    .selectFrom('trips')
    .select([...TRIP_COLUMNS, selectClientSummary('trips.clientId').as('client')]);
}

/** The trips that the caller may see, newest first. */
export function listTrips(
  { database, caller }: RequestContext,
  { query }: RouteRequest<'listTrips'>,
): Promise<Page<Trip>> {
  const trips = selectTrips(database)
    .where(isVisibleToCaller(caller, 'trips.userId'))
    .where(matchesRecordFilters(query, { time: 'trips.startAt', userId: 'trips.userId' }));
  return fetchPage(trips, query, {
    keys: [
      ['trips.startAt', 'instant'],
      ['trips.id', 'id'],
    ],
    direction: 'desc',
  });
}

export function findOwnTrip(
  database: Database,
  userId: string,
  id: string,
): Promise<Trip | undefined> {
  return selectTrips(database)
    .where(({ and }) => and({ id, userId }))
    .executeTakeFirst();
}

export async function insertTrip(database: Database, row: Tables['trips']): Promise<void> {
  await database.insertInto('trips').values(row).execute();
}
