import type { Incident, Page, RouteRequest } from '@home-care-clock/domain';
import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Caller } from '../auth/caller';
import { isVisibleToCaller } from '../auth/visibility';
import { selectClientSummary, selectReview, selectUserSummary } from '../database/json-fragments';
import { fetchPage, type SortOrder } from '../database/pagination';
import { matchesRecordFilters } from '../database/record-filters';
import type { Database, Tables } from '../database/tables';
import type { RequestContext } from '../http/request-context';

const NEWEST_FIRST: SortOrder = {
  keys: [
    ['incidents.occurredAt', 'instant'],
    ['incidents.id', 'id'],
  ],
  direction: 'desc',
};
const HIGHEST_SEVERITY_FIRST: SortOrder = {
  keys: [['incidents.severityRank', 'integer'], ...NEWEST_FIRST.keys],
  direction: 'desc',
};

function selectPhotoIds(isUploaded: boolean): RawBuilder<string[]> {
  return sql`array(
    select photo.id from incident_photos photo
    where photo.incident_id = incidents.id and (photo.uploaded_at is not null) = ${isUploaded}
    order by photo.position
  )`;
}

const INCIDENT_STATUS = sql<Incident['status']>`case
  when incidents.reviewer_id is not null then 'reviewed'
  when cardinality(${selectPhotoIds(false)}) > 0 then 'queued'
  else 'submitted'
end`;

function selectIncidents(
  database: Database,
  caller: Caller,
): SelectQueryBuilder<Tables, 'incidents', Incident> {
  return database
    .selectFrom('incidents')
    .select(['id', 'shiftId', 'clientId', 'reporterId', 'reviewerId'])
    .select(['type', 'severity', 'occurredAt', 'description', 'createdAt'])
    .select([
      selectClientSummary('incidents.clientId').as('client'),
      selectUserSummary('incidents.reporterId').as('reporter'),
      selectPhotoIds(true).as('photoKeys'),
      selectPhotoIds(false).as('pendingPhotoIds'),
      INCIDENT_STATUS.as('status'),
      selectReview('incidents.id').as('review'),
    ])
    .where(isVisibleToCaller(caller, 'incidents.reporterId'));
}

export function listIncidents(
  { database, caller }: RequestContext,
  { query }: RouteRequest<'listIncidents'>,
): Promise<Page<Incident>> {
  const incidents = selectIncidents(database, caller).where(
    matchesRecordFilters(query, {
      time: 'incidents.occurredAt',
      userId: 'incidents.reporterId',
      shiftId: 'incidents.shiftId',
    }),
  );
  return query.needsReview
    ? fetchPage(incidents.where('reviewerId', 'is', null), query, HIGHEST_SEVERITY_FIRST)
    : fetchPage(incidents, query, NEWEST_FIRST);
}

export function findIncident(
  { database, caller }: RequestContext,
  id: string,
): Promise<Incident | undefined> {
  return selectIncidents(database, caller).where('id', '=', id).executeTakeFirst();
}

/** Unlike `findIncident`, hides other users' reports from coordinators too. */
export async function findOwnIncident(
  context: RequestContext,
  id: string,
): Promise<Incident | undefined> {
  const incident = await findIncident(context, id);
  return incident?.reporterId === context.caller.id ? incident : undefined;
}

/** Inserts the report together with an empty row for each declared photo. */
export function insertIncident(
  database: Database,
  row: Insertable<Tables['incidents']>,
  photoIds: string[],
): Promise<void> {
  const { id: incidentId, agencyId } = row;
  const photoRows = photoIds.map((id, position) => ({ id, agencyId, incidentId, position }));
  return database.transaction().execute(async (transaction) => {
    await transaction.insertInto('incidents').values(row).execute();
    if (photoRows.length === 0) return;
    await transaction.insertInto('incidentPhotos').values(photoRows).execute();
  });
}

export async function setIncidentReviewer(
  transaction: Database,
  id: string,
  reviewerId: string,
): Promise<void> {
  await transaction.updateTable('incidents').set({ reviewerId }).where('id', '=', id).execute();
}
