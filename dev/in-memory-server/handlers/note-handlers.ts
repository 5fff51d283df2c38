import { toIsoString } from '@home-care-clock/domain';

import type { HandlerGroup } from '../handler-types';
import { createPage, isListed } from '../lists';
import { createRecordOnce, filterRecords, getRecord } from '../records';
import { getVisibleShift } from '../shift-records';

export const NOTE_HANDLERS = {
  createNote: (context, { body }) =>
    createRecordOnce(context, context.state.notes, {
      id: body.id,
      isOwnRecord: ({ authorId }) => authorId === context.caller.id,
      buildRecord: () => ({
        ...body,
        shiftId: getVisibleShift(context, body.shiftId).id,
        authorId: context.caller.id,
        author: context.caller,
        status: 'submitted' as const,
        submittedAt: toIsoString(context.now),
      }),
    }),

  listNotes(context, { query }) {
    const notes = filterRecords(context.state.notes, ({ shiftId }) => {
      const { start, caregiverId } = getRecord(context.state.shifts, shiftId);
      return isListed(context, query, { shiftId, userId: caregiverId, time: start });
    });
    return createPage(notes, query, ({ createdAt }) => createdAt);
  },
} satisfies HandlerGroup;
