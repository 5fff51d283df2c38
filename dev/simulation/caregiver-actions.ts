import {
  type ClockKind,
  getClockInOpeningTime,
  MINUTE_MS,
  toIsoString,
} from '@home-care-clock/domain';

import { offsetCoordinates } from '@/dev/fakes/offset-coordinates';
import {
  CLOCK_KIND_BY_AVAILABILITY,
  findOpenVisit,
  getClockAvailability,
} from '@/lib/clock/clock-availability';
import type { RecordBatch } from '@/lib/outbox/outbox';
import { getVisitStatus, type Visit } from '@/lib/visits/visit';
import {
  buildCorrectionBatch,
  buildIncidentBatch,
  buildNoteBatch,
  buildTripBatch,
} from '@/store/__tests__/support/record-batches';
import { selectVisits } from '@/store/selectors/visits';
import { cancelClockAction } from '@/store/thunks/clock-action';
import { submitRecords } from '@/store/thunks/records';
import { endSession } from '@/store/thunks/sign-out';

import type { SimulatedPhone } from './simulated-phone';
import type { ClockAttempt, Outcome, SimulationContext } from './simulation-context';
import type { CaregiverAction } from './steps';

type ClockAction = Extract<CaregiverAction, { type: 'clock' }>;
type RecordAction = Extract<CaregiverAction, { visitIndex: number }>;

const MAX_WAIT_MINUTES = 24 * 60;

/** Advances the time to the caregiver's next clock action, and returns its visit. */
function waitForClockTarget({ app }: SimulatedPhone, action: ClockAction): Visit | undefined {
  const { clock } = app.services;
  const visits = selectVisits(app.getState());
  const getWaitMinutes = ({ shift }: Visit): number =>
    Math.max(0, Math.ceil((getClockInOpeningTime(shift) - clock.getCurrentTime()) / MINUTE_MS));
  const openVisit = findOpenVisit(visits);
  const nextVisit = visits.find(
    (visit) =>
      getVisitStatus(visit, clock.getCurrentTime()) === 'scheduled' &&
      getWaitMinutes(visit) <= MAX_WAIT_MINUTES,
  );
  const target = action.forgetsClockOut ? (nextVisit ?? openVisit) : (openVisit ?? nextVisit);
  const waitMinutes = target && target === nextVisit ? getWaitMinutes(target) : 0;
  clock.advanceTime((waitMinutes + action.delayMinutes) * MINUTE_MS);
  // With nothing else to do, the caregiver tries "Clock out again".
  return target ?? visits.findLast(({ entry }) => entry);
}

async function runClockAction(
  context: SimulationContext,
  phone: SimulatedPhone,
  action: ClockAction,
): Promise<void> {
  const { app } = phone;
  const target = waitForClockTarget(phone, action);
  const visits = selectVisits(app.getState());
  const now = app.services.clock.getCurrentTime();
  const kind = target && CLOCK_KIND_BY_AVAILABILITY[getClockAvailability(target, visits, now)];
  if (!kind) return;

  const coordinates = offsetCoordinates(context.client, action.distanceMeters);
  const buildAttempt = ({ shift }: Visit, eventKind: ClockKind): ClockAttempt => ({
    phone,
    shiftId: shift.id,
    kind: eventKind,
    deviceTime: toIsoString(now),
    outcome: 'interrupted',
    ...coordinates,
  });
  const forgottenVisit = kind === 'in' && findOpenVisit(visits);
  const attempts = [
    buildAttempt(target, kind),
    ...(forgottenVisit ? [buildAttempt(forgottenVisit, 'out')] : []),
  ];
  context.clockAttempts.push(...attempts);

  // The outcome is what the screen showed, even if the app is terminated in the next instant.
  const { store } = app;
  const unsubscribe = store.subscribe(() => {
    const { confirmedEvent, action: clockAction } = store.getState().clock;
    for (const attempt of attempts) {
      if (confirmedEvent?.deviceTime === attempt.deviceTime) attempt.outcome = 'confirmed';
      if (clockAction.phase === 'save_failed') attempt.outcome = 'failed';
    }
  });
  const departureTime = action.delayMinutes % 2 === 0 ? undefined : toIsoString(now - MINUTE_MS);
  await (kind === 'in' ? app.clockIn : app.clockOut)(target.shift.id, {
    coordinates,
    departureTime,
  });
  unsubscribe();
  if (store === app.store && attempts[0]?.outcome === 'interrupted')
    throw new Error(
      `The clock action ended without confirming deviceTime ${toIsoString(now)} or failing`,
    );
  await store.dispatch(cancelClockAction());
}

async function buildBatch(
  { time }: SimulationContext,
  { app }: SimulatedPhone,
  { shift }: Visit,
  action: RecordAction,
): Promise<RecordBatch> {
  const minute = Math.floor(time.elapsedMs / MINUTE_MS);
  switch (action.type) {
    case 'note':
      return buildNoteBatch(shift);
    case 'trip':
      return buildTripBatch(shift);
    case 'correction':
      return buildCorrectionBatch(shift, minute - 30, minute);
    case 'incident':
      return buildIncidentBatch(app, shift, action.photoCount);
  }
}

async function submitRecord(
  context: SimulationContext,
  phone: SimulatedPhone,
  action: RecordAction,
): Promise<void> {
  const { store } = phone.app;
  const visits = selectVisits(store.getState());
  const visit = visits[action.visitIndex % visits.length];
  // Attaching a photo fails on a full disk.
  const batch = visit && (await buildBatch(context, phone, visit, action).catch(() => undefined));
  if (!batch) return;

  const submission = { ...batch[0], outcome: 'interrupted' as Outcome };
  context.submissions.push(submission);
  submission.outcome = await store.dispatch(submitRecords(batch)).then(
    (): Outcome => 'confirmed',
    (): Outcome => 'failed',
  );
}

export async function runCaregiverAction(
  context: SimulationContext,
  phone: SimulatedPhone,
  action: CaregiverAction,
): Promise<void> {
  if (phone.app.getState().session.status !== 'unlocked') return;
  switch (action.type) {
    case 'clock':
      return runClockAction(context, phone, action);
    case 'sync':
      return phone.app.syncNow();
    case 'sign_out':
      context.countOccurrence('sign_out');
      return phone.app.dispatch(endSession('requested'));
    default:
      return submitRecord(context, phone, action);
  }
}
