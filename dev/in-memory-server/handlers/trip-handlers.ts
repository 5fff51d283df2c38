import { toIsoString } from '@home-care-clock/domain';

import { getVisibleClient } from '../client-access';
import type { HandlerGroup } from '../handler-types';
import { createPage, isListed } from '../lists';
import { createRecordOnce, filterRecords } from '../records';

export const TRIP_HANDLERS = {
  createTrip: (context, { body }) =>
    createRecordOnce(context, context.state.trips, {
      id: body.id,
      isOwnRecord: ({ userId }) => userId === context.caller.id,
      buildRecord: () => ({
        ...body,
        userId: context.caller.id,
        client: body.clientId ? getVisibleClient(context, body.clientId) : null,
        createdAt: toIsoString(context.now),
      }),
    }),

  listTrips(context, { query }) {
    const trips = filterRecords(context.state.trips, ({ userId, startAt }) =>
      isListed(context, query, { userId, time: startAt }),
    );
    return createPage(trips, query, ({ startAt }) => startAt, 'desc');
  },
} satisfies HandlerGroup;
