import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { SignedInUser } from './support/api-client';
import { describeContract, expectErrorCode, getIds } from './support/contract';
import { buildCorrection } from './support/record-bodies';

function requestCorrection(
  user: SignedInUser,
  ...bodyArguments: Parameters<typeof buildCorrection>
) {
  return user.callRoute('createCorrection', { body: buildCorrection(...bodyArguments) });
}

function decideCorrection(
  user: SignedInUser,
  { id }: { id: string },
  status: 'approved' | 'rejected',
) {
  const body = { id: randomUUID(), status, reviewerComment: 'Checked with the family' };
  return user.callRoute('decideCorrection', { params: { id }, body });
}

describeContract((it) => {
  it('corrects an entry once, keeps its original events and notifies the caregiver', async ({
    scenario,
  }) => {
    const { caregiver, coordinator } = scenario;
    const shift = await scenario.scheduleShift();
    const { timeEntry } = await scenario.sendClockEvent(shift, 'in', 0);
    await scenario.sendClockEvent(shift, 'out', 200);
    const { id } = await requestCorrection(caregiver, shift, 0, 125);
    const correction = await decideCorrection(coordinator, { id }, 'approved');
    await decideCorrection(coordinator, { id }, 'approved');
    await expectErrorCode(
      decideCorrection(coordinator, { id }, 'rejected'),
      'correction_already_decided',
    );

    expect(correction).toMatchObject({
      status: 'approved',
      reviewerId: coordinator.id,
      timeEntryId: timeEntry?.id,
    });
    expect(await caregiver.callRoute('getCorrection', { params: { id } })).toEqual(correction);
    expect(await scenario.getShift(shift)).toMatchObject({
      timeEntry: { status: 'corrected', minutes: 125 },
      clockEvents: { length: 4 },
    });
    expect((await caregiver.callRoute('listNotifications', { query: {} })).items).toMatchObject([
      { kind: 'correction_decided', refId: id, correctionStatus: 'approved' },
      { kind: 'shift_assigned' },
    ]);
  });

  it('allows one pending request per visit, once the visit has ended', async ({ scenario }) => {
    const { caregiver, coordinator, clock } = scenario;
    const shift = await scenario.scheduleShift();
    await expectErrorCode(requestCorrection(caregiver, shift), 'shift_not_ended');
    clock.minute = 120;
    await expectErrorCode(requestCorrection(caregiver, shift, 0, 121), 'validation_failed');
    const firstCorrection = await requestCorrection(caregiver, shift, 0, 120);
    await expectErrorCode(requestCorrection(coordinator, shift), 'correction_already_pending');

    await decideCorrection(coordinator, firstCorrection, 'rejected');
    const { id } = await requestCorrection(coordinator, shift, 0, 90);
    const query = { status: 'pending' } as const;
    expect(getIds(await caregiver.callRoute('listCorrections', { query }))).toEqual([id]);
    expect(getIds(await scenario.otherCaregiver.callRoute('listCorrections', { query }))).toEqual(
      [],
    );
    expect((await scenario.getShift(shift)).timeEntry).toBeNull();
  });

  it('checks for overlap at the request and again at approval', async ({ scenario }) => {
    const { caregiver, coordinator, scheduleShift } = scenario;
    const firstShift = await scheduleShift(-120, -60);
    const secondShift = await scheduleShift(-60, 0);
    const firstCorrection = await requestCorrection(caregiver, firstShift, -120, -59);
    const secondCorrection = await requestCorrection(caregiver, secondShift, -60, 0);
    await decideCorrection(coordinator, firstCorrection, 'approved');
    await expectErrorCode(
      decideCorrection(coordinator, secondCorrection, 'approved'),
      'time_entry_overlap',
    );
    await decideCorrection(coordinator, secondCorrection, 'rejected');
    await expectErrorCode(requestCorrection(caregiver, secondShift, -60, 0), 'time_entry_overlap');
  });

  it('lets a shift be cancelled once its entry is voided', async ({ scenario }) => {
    const { coordinator } = scenario;
    const shift = await scenario.scheduleShift();
    await scenario.sendClockEvent(shift, 'in', 0);
    await decideCorrection(
      coordinator,
      await requestCorrection(coordinator, shift, 0, 0),
      'approved',
    );
    const { status } = await coordinator.callRoute('cancelShift', { params: { id: shift.id } });
    expect(status).toBe('cancelled');
  });

  it('does not let a coordinator decide their own hours', async ({ scenario }) => {
    const { coordinator } = scenario;
    const shift = await scenario.scheduleShift(-60, 0, { caregiverId: coordinator.id });
    const correction = await requestCorrection(coordinator, shift, -60, 0);
    await expectErrorCode(decideCorrection(coordinator, correction, 'approved'), 'forbidden');
  });
});
