import { Mutex } from 'async-mutex';

import { logError } from '@/lib/log-error';
import type { Services } from '@/lib/services';
import { KEY_PREFIXES, SECURE_KEYS } from '@/lib/storage/storage-keys';
import { readValue, serializeValue } from '@/lib/storage/versioned-json';

import { type SessionRecord, sessionRecordSchema } from './session-record';
import { applyClockReading } from './session-timeout';

/** Present in key-value storage while secure storage holds a session that it failed to delete. */
const SIGNED_OUT_KEY = `${KEY_PREFIXES.installation}/signed-out`;

/** The sign-in session, held in memory and written through to secure storage. */
export interface SessionStore {
  getSession(): SessionRecord | null;
  loadSession(): Promise<SessionRecord | null>;
  /** Null deletes the session. Rejects when the write fails. */
  replaceSession(session: SessionRecord | null): Promise<void>;
  /** Applies `fields` in memory even if the write fails, and returns whether it succeeded. */
  updateSession(fields: Partial<SessionRecord>): Promise<boolean>;
  /** Applies the 12-hour rule. `getSession` reflects the result at once. */
  checkTimeout(): Promise<void>;
}

export function createSessionStore({
  secureStorage,
  keyValueStorage,
  clock,
}: Services): SessionStore {
  const writeMutex = new Mutex();
  let session: SessionRecord | null = null;
  /** The monotonic time that corresponds to `session.latestObservedAt`. */
  let observedMonotonicTime = clock.getMonotonicTime();

  function writeSession(): Promise<void> {
    return writeMutex.runExclusive(() =>
      session
        ? secureStorage.setItem(SECURE_KEYS.session, serializeValue(session))
        : secureStorage.removeItem(SECURE_KEYS.session),
    );
  }

  function setSession(nextSession: SessionRecord | null): void {
    session = nextSession;
    observedMonotonicTime = clock.getMonotonicTime();
  }

  async function replaceSession(nextSession: SessionRecord | null): Promise<void> {
    setSession(nextSession);
    try {
      await writeSession();
    } catch (error) {
      if (!nextSession) await keyValueStorage.setItem(SIGNED_OUT_KEY, 'true');
      throw error;
    }
    await keyValueStorage.removeItem(SIGNED_OUT_KEY);
  }

  async function updateSession(fields: Partial<SessionRecord>): Promise<boolean> {
    if (!session) return false;
    session = { ...session, ...fields };
    if ('latestObservedAt' in fields) observedMonotonicTime = clock.getMonotonicTime();
    try {
      await writeSession();
      return true;
    } catch (error) {
      logError(error);
      return false;
    }
  }

  return {
    getSession: () => session,
    updateSession,
    replaceSession,
    async loadSession() {
      if (await keyValueStorage.getItem(SIGNED_OUT_KEY)) await replaceSession(null).catch(logError);
      else setSession(await readValue(secureStorage, SECURE_KEYS.session, sessionRecordSchema));
      return session;
    },
    async checkTimeout() {
      if (!session) return;
      const elapsedMs = clock.getMonotonicTime() - observedMonotonicTime;
      await updateSession(applyClockReading(session, clock.getCurrentTime(), elapsedMs));
    },
  };
}
