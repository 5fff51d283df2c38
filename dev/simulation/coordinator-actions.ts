import { ApiError, MINUTE_MS, toIsoString } from '@home-care-clock/domain';

import type { SimulationContext } from './simulation-context';
import type { CoordinatorAction } from './steps';

/** Counts `type` unless the server refuses `request`, as it does when a shift is already clocked. */
async function countIfAccepted(
  context: SimulationContext,
  type: CoordinatorAction['type'],
  request: Promise<unknown>,
): Promise<void> {
  try {
    await request;
    context.countOccurrence(type);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 409)) throw error;
  }
}

async function approveCorrections(context: SimulationContext): Promise<void> {
  const { callRoute } = context.coordinator;
  const { items } = await callRoute('listCorrections', { query: { status: 'pending' } });
  for (const shift of context.shifts) {
    const id = items.find(({ shiftId }) => shiftId === shift.id)?.id;
    const body = { id: context.generateUuid(), status: 'approved' as const };
    if (id)
      await countIfAccepted(
        context,
        'approve',
        callRoute('decideCorrection', { params: { id }, body }),
      );
  }
}

export async function runCoordinatorAction(
  context: SimulationContext,
  { type, shiftIndex, offsetMinutes }: CoordinatorAction,
): Promise<void> {
  if (type === 'approve') return approveCorrections(context);
  const { callRoute } = context.coordinator;
  const params = { id: context.shifts[shiftIndex % context.shifts.length]!.id };
  const { status, start, end, clientId, tasks } = await callRoute('getShift', { params });
  if (status === 'cancelled') return;

  const moveInstant = (instant: string): string =>
    toIsoString(Date.parse(instant) + offsetMinutes * MINUTE_MS);
  const replacement = {
    id: context.generateUuid(),
    caregiverId: context.otherCaregiver.id,
    replacesShiftId: params.id,
  };
  const sendRequest = {
    cancel: () => callRoute('cancelShift', { params }),
    move: () =>
      callRoute('updateShift', {
        params,
        body: { start: moveInstant(start), end: moveInstant(end) },
      }),
    reassign: () =>
      callRoute('createShift', { body: { ...replacement, clientId, start, end, tasks } }),
  }[type];
  await countIfAccepted(context, type, sendRequest());
}
