import { DAY_MS, toIsoString } from '@home-care-clock/domain';
import { afterAll, expect, it } from 'vitest';

import { createStaffedAgency, createTestShift } from '../../__tests__/support/builders';
import { buildNoteBody } from '../../__tests__/support/record-bodies';
import { startTestServer, TEST_START_TIME } from '../../__tests__/support/test-server';

const server = await startTestServer();
afterAll(server.close);
const staff = await createStaffedAgency(server);
const { caregiver, coordinator } = staff;
const cancelledShift = await createTestShift(server, staff, {
  start: TEST_START_TIME - 7 * DAY_MS,
  status: 'cancelled',
});

it('stores a late note for a cancelled shift once, and never changes it', async () => {
  const body = buildNoteBody(cancelledShift, { dictated: true });
  const note = await server.callRoute(caregiver, 'createNote', { body });
  expect(note).toEqual({
    ...body,
    authorId: caregiver.id,
    author: { id: caregiver.id, displayName: caregiver.displayName },
    status: 'submitted',
    submittedAt: toIsoString(TEST_START_TIME),
  });

  const repeatedInput = { body: { ...body, text: 'Edited' } };
  const response = await server.sendRequest(caregiver, 'createNote', repeatedInput);
  expect([response.statusCode, response.json()]).toEqual([200, note]);
  await expect(server.callRoute(coordinator, 'createNote', repeatedInput)).rejects.toHaveProperty(
    'code',
    'id_conflict',
  );
});

it.each([
  [' ', 3, 422],
  ['a', 1, 201],
  ['a', 5000, 201],
  ['a', 5001, 422],
  ['🙂', 5000, 201],
  ['🙂', 5001, 422],
])('answers "%s" repeated %i times with %i', async (character, count, expectedStatus) => {
  const body = buildNoteBody(cancelledShift, { text: character.repeat(count) });
  expect((await server.sendRequest(caregiver, 'createNote', { body })).statusCode).toBe(
    expectedStatus,
  );
});

it('lists the notes of a shift, oldest first, whoever wrote them', async () => {
  const shift = await createTestShift(server, staff);
  const laterNote = await server.callRoute(coordinator, 'createNote', {
    body: buildNoteBody(shift),
  });
  const earlierNote = await server.callRoute(caregiver, 'createNote', {
    body: buildNoteBody(shift, { createdAt: toIsoString(0) }),
  });
  const listNotes = (query: object) => server.callRoute(caregiver, 'listNotes', { query });

  const { items, nextCursor: cursor } = await listNotes({ shiftId: shift.id, limit: 1 });
  expect(items).toEqual([earlierNote]);
  expect((await listNotes({ from: shift.start, cursor })).items).toEqual([laterNote]);
  expect((await listNotes({ shiftId: shift.id, to: shift.start })).items).toEqual([]);
});
