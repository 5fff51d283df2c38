import { ACCESS_TOKEN_LIFETIME_SECONDS, MINUTE_MS, SECOND_MS } from '@home-care-clock/domain';
import { expect, vi } from 'vitest';

import type { OutboxRecord } from '@/lib/outbox/outbox-record';

import { runCaregiverAction } from './caregiver-actions';
import { runCoordinatorAction } from './coordinator-actions';
import { assertConfirmedEventsVisible, assertFinalState } from './invariants';
import type { SimulatedPhone } from './simulated-phone';
import {
  createSimulationContext,
  type SimulationContext,
  type SimulationEnvironment,
} from './simulation-context';
import type { EnvironmentAction, Step } from './steps';

/** Longer than the timeout of a photo upload plus the longest backoff. */
const RECOVERY_LIMIT_MINUTES = 8;
const MAX_CONSECUTIVE_REQUESTS = 2000;

function listPendingRecords({ phones }: SimulationContext): OutboxRecord[] {
  return phones.flatMap(({ app }) => app.getPendingRecords());
}

async function runPhones(context: SimulationContext): Promise<void> {
  for (const phone of context.phones) await phone.runUntilIdle();
  assertConfirmedEventsVisible(context);
}

async function runTimersForMinute(context: SimulationContext): Promise<void> {
  context.time.elapsedMs += MINUTE_MS;
  // Synchronous, so the requests that these timers start cannot time out within the same call.
  vi.advanceTimersByTime(MINUTE_MS);
  await runPhones(context);
}

async function deliverAllRequests(context: SimulationContext): Promise<void> {
  for (let requestCount = 0; requestCount < MAX_CONSECUTIVE_REQUESTS; requestCount++) {
    await runPhones(context);
    if (!(await context.network.deliverRequest())) return;
  }
  expect.fail(`The phones sent ${MAX_CONSECUTIVE_REQUESTS} requests without a pause`);
}

async function unlockPhones(context: SimulationContext): Promise<void> {
  await runPhones(context);
  for (const phone of context.phones) await phone.enterPassword(context.caregiver);
  await deliverAllRequests(context);
}

async function runEnvironmentAction(
  context: SimulationContext,
  phone: SimulatedPhone,
  action: EnvironmentAction,
): Promise<void> {
  const { clock } = phone.app.services;
  switch (action.type) {
    case 'restart':
      return phone.terminateApp();
    case 'expire_token':
      return clock.advanceTime(ACCESS_TOKEN_LIFETIME_SECONDS * SECOND_MS);
    case 'run_timers':
      await context.backend.runMissedShiftJob();
      return runTimersForMinute(context);
    case 'release_delayed':
      return context.network.releaseDelayedMessages();
    case 'clock_jump':
      if (clock.offsetMs !== action.offsetMinutes * MINUTE_MS)
        context.countOccurrence('clock_jump');
      clock.offsetMs = action.offsetMinutes * MINUTE_MS;
  }
}

async function runStep(context: SimulationContext, step: Step): Promise<void> {
  const phone = context.phones[step.phoneIndex]!;
  context.time.elapsedMs += 1;
  phone.setStorageFault(step.storageFault);
  await phone.enterPassword(context.caregiver);

  if (step.actor === 'caregiver')
    await phone.runAction(() => runCaregiverAction(context, phone, step.action));
  else if (step.actor === 'coordinator') await runCoordinatorAction(context, step.action);
  else await runEnvironmentAction(context, phone, step.action);

  await runPhones(context);
  for (const delivery of step.deliveries) {
    if (await context.network.deliverRequest(delivery)) await runPhones(context);
  }
}

/** Ends the faults. The queues must then empty on timers alone, with no tap on "Sync now". */
async function recoverFromFaults(context: SimulationContext): Promise<void> {
  for (const phone of context.phones) phone.setStorageFault(null);
  const isUnlocked = ({ app }: SimulatedPhone): boolean =>
    app.getState().session.status === 'unlocked';

  await deliverAllRequests(context);
  await context.network.releaseDelayedMessages();
  for (let minuteCount = 0; minuteCount < RECOVERY_LIMIT_MINUTES; minuteCount++) {
    await unlockPhones(context);
    if (context.phones.every(isUnlocked) && listPendingRecords(context).length === 0) return;
    await runTimersForMinute(context);
  }
  expect(listPendingRecords(context), 'Pending records').toEqual([]);
  expect.fail('The password does not unlock a phone');
}

/** Shows that the state is on disk, and lets each phone download what the other has sent. */
async function restartPhones(context: SimulationContext): Promise<void> {
  for (const phone of context.phones) phone.terminateApp();
  await runPhones(context);
  const hasUploads = listPendingRecords(context).length > 0;
  await unlockPhones(context);
  if (!hasUploads) return;
  for (const { app } of context.phones) void app.syncNow();
  await deliverAllRequests(context);
}

/** Runs `steps` for a new agency, and throws if an invariant is broken. Needs fake timers. */
export async function runSequence(
  environment: SimulationEnvironment,
  steps: Step[],
): Promise<void> {
  const context = await createSimulationContext(environment);
  try {
    await unlockPhones(context);
    for (const step of steps) await runStep(context, step);
    await recoverFromFaults(context);
    await restartPhones(context);
    await assertFinalState(context);
  } finally {
    for (const phone of context.phones) phone.terminateApp();
    vi.clearAllTimers();
  }
}
