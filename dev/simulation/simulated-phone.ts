import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { FakeServicesOptions } from '@/dev/fakes/fake-services';
import type { TestUser } from '@/dev/in-memory-server/__tests__/support/test-backend';
import { interceptWrites, type StorageWrite } from '@/store/__tests__/support/storage-interceptor';
import { createTestPhone, type TestPhone } from '@/store/__tests__/support/test-phone';
import { signIn } from '@/store/thunks/sign-in';
import { unlockWithPassword } from '@/store/thunks/unlock';

import type { CountOccurrence } from './occurrences';
import type { StorageFault } from './steps';

/** A test phone whose storage can fail, and a user who reopens the app and signs in as needed. */
export interface SimulatedPhone {
  app: TestPhone;
  /** Replaces the previous fault, so null frees a full disk. */
  setStorageFault(fault: StorageFault | null): void;
  /** Starts `action` and lets it run. It never finishes if the app is terminated meanwhile. */
  runAction(action: () => Promise<unknown>): Promise<void>;
  terminateApp(): void;
  /** Lets the app run until it waits for a request or a timer, launching it if necessary. */
  runUntilIdle(): Promise<void>;
  /** Enters the password if the app asks for it. */
  enterPassword(user: TestUser): Promise<void>;
}

export function createSimulatedPhone(
  options: FakeServicesOptions,
  generateUuid: () => string,
  countOccurrence: CountOccurrence,
): SimulatedPhone {
  const app = createTestPhone(options);
  const actionErrors: unknown[] = [];
  let storageFault: StorageFault | null = null;
  let writeCount = 0;
  let isRunning = false;
  let isEnteringPassword = false;

  function terminateApp(): void {
    app.terminateApp();
    isRunning = false;
    isEnteringPassword = false;
  }

  async function handleWrite({ area, isRemoval, commitWrite }: StorageWrite): Promise<void> {
    if ((storageFault?.area ?? area) === area) writeCount += 1;
    if (!storageFault || writeCount <= storageFault.writeIndex) return commitWrite();
    const { type } = storageFault;
    if (type === 'full_disk' && isRemoval) return commitWrite();

    countOccurrence(type);
    if (type === 'full_disk' || type === 'read_only_disk') throw new Error(`Injected ${type}`);
    // The fake storage commits synchronously, so no other write lands before the termination.
    if (type === 'terminate_after_write') void commitWrite();
    storageFault = null;
    terminateApp();
  }

  async function runUntilIdle(): Promise<void> {
    await setImmediate();
    if (actionErrors.length > 0) throw actionErrors[0];
    if (isRunning) return;
    isRunning = true;
    app.services.crypto.generateUuid = generateUuid;
    await runAction(app.launchApp);
  }

  function runAction(action: () => Promise<unknown>): Promise<void> {
    action().catch((error: unknown) => actionErrors.push(error));
    return runUntilIdle();
  }

  interceptWrites(app.services, handleWrite);
  return {
    app,
    runAction,
    terminateApp,
    runUntilIdle,
    setStorageFault(fault) {
      storageFault = fault;
      writeCount = 0;
    },
    async enterPassword({ email, password }) {
      const { status } = app.getState().session;
      // The app retries its storage when it is opened again.
      if (status === 'storage_error') terminateApp();
      if (isEnteringPassword || (status !== 'signed_out' && status !== 'password_required'))
        return runUntilIdle();
      isEnteringPassword = true;
      const attempt =
        status === 'signed_out'
          ? app.dispatch(signIn(email, password))
          : app.dispatch(unlockWithPassword(password));
      await runAction(() => Promise.allSettled([attempt]).then(() => (isEnteringPassword = false)));
    },
  };
}

/** Ids that are unique across sequences and sort in the order of their creation within one. */
export function createUuidGenerator(): () => string {
  const prefix = randomUUID().slice(0, -8);
  let idCount = 0;
  return () => prefix + String(++idCount).padStart(8, '0');
}
