import { expect } from 'vitest';

import { describeContract, type Scenario } from './support/contract';
import { buildCorrection, buildIncident, buildNote, buildTrip } from './support/record-bodies';

const OUTBOX_ROUTES = [
  'createClockEvent',
  'createCorrection',
  'createNote',
  'createIncident',
  'createTrip',
] as const;

async function buildBody(
  scenario: Scenario,
  routeName: (typeof OUTBOX_ROUTES)[number],
  caregiverId = scenario.caregiver.id,
) {
  const shift = await scenario.scheduleShift(-60, 0, { caregiverId });
  return {
    createClockEvent: scenario.buildClockEvent(shift, 'in', 0),
    createCorrection: buildCorrection(shift),
    createNote: buildNote(shift),
    createIncident: buildIncident(shift),
    createTrip: buildTrip(shift),
  }[routeName];
}

describeContract((it) => {
  it.for(OUTBOX_ROUTES)(
    '%s answers a repeated id with the stored record',
    async (routeName, { scenario }) => {
      const body = await buildBody(scenario, routeName);
      const firstResponse = await scenario.caregiver.sendRequest(routeName, { body });
      scenario.clock.minute = 5;
      const secondResponse = await scenario.caregiver.sendRequest(routeName, { body });
      expect([firstResponse.status, secondResponse.status]).toEqual([201, 200]);
      expect(secondResponse.data).toEqual(firstResponse.data);
    },
  );

  it.for(OUTBOX_ROUTES)(
    '%s refuses the visit and the id of another caregiver',
    async (routeName, { scenario }) => {
      const { caregiver, otherCaregiver } = scenario;
      const body = await buildBody(scenario, routeName);
      expect((await otherCaregiver.sendRequest(routeName, { body })).status).toBe(404);
      await caregiver.sendRequest(routeName, { body });
      const otherBody = {
        ...(await buildBody(scenario, routeName, otherCaregiver.id)),
        id: body.id,
      };
      const { data } = await otherCaregiver.sendRequest(routeName, { body: otherBody });
      expect(data.error.code).toBe('id_conflict');
    },
  );

  it.for(OUTBOX_ROUTES)('%s names an invalid field', async (routeName, { scenario }) => {
    const body = { ...(await buildBody(scenario, routeName)), id: 'not a UUID' };
    const { status, data } = await scenario.caregiver.sendRequest(routeName, { body });
    expect([status, Object.keys(data.error.fields)]).toEqual([422, ['id']]);
  });
});
