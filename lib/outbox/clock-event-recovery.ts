import { hasErrorCode } from '@home-care-clock/domain';
import { z } from 'zod';

import type { Transport } from '@/lib/api/transport';
import type { SecureStorage, Services } from '@/lib/services';
import { loadCipher } from '@/lib/storage/cipher';
import { SECURE_KEYS } from '@/lib/storage/storage-keys';
import { readValue, serializeValue } from '@/lib/storage/versioned-json';

import { openOutbox } from './outbox';
import { createOutboxStorage } from './outbox-storage';
import { assertAcknowledgedId, buildClockEventBody } from './record-senders';
import { isRefusal } from './sync-worker';

/** Refresh tokens of deactivated users, by user id. */
const recoveryTokensSchema = z.record(z.string(), z.string());

async function readRecoveryTokens(storage: SecureStorage): Promise<Record<string, string>> {
  return (await readValue(storage, SECURE_KEYS.recoveryTokens, recoveryTokensSchema)) ?? {};
}

/** Keeps `refreshToken` until the user's clock events are recovered. Null removes it. */
export async function setRecoveryToken(
  storage: SecureStorage,
  userId: string,
  refreshToken: string | null,
): Promise<void> {
  const { [userId]: previousToken, ...tokens } = await readRecoveryTokens(storage);
  if (refreshToken !== null) tokens[userId] = refreshToken;
  await (Object.keys(tokens).length > 0
    ? storage.setItem(SECURE_KEYS.recoveryTokens, serializeValue(tokens))
    : storage.removeItem(SECURE_KEYS.recoveryTokens));
}

/**
 * Sends the pending clock events of deactivated users, then deletes their tokens. An event that
 * the route refuses stays pending, like every other record, until the account is reactivated.
 */
export async function recoverClockEvents(services: Services, transport: Transport): Promise<void> {
  const { secureStorage, keyValueStorage, clock } = services;
  for (const [userId, refreshToken] of Object.entries(await readRecoveryTokens(secureStorage))) {
    const cipher = await loadCipher(services, 'outboxKey');
    const outbox = await openOutbox(createOutboxStorage(keyValueStorage, cipher, userId));
    for (const record of outbox.getSnapshot().records) {
      if (record.type !== 'clockEvent' || record.rejection) continue;
      try {
        const clockEvent = buildClockEventBody(record.payload, true, clock.getCurrentTime());
        const { id } = await transport.sendRequest('recoverClockEvent', {
          body: { refreshToken, clockEvent },
        });
        assertAcknowledgedId(id, clockEvent.id);
        await outbox.removeRecord(record);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_token') && !isRefusal(error)) throw error;
      }
    }
    if (outbox.getSnapshot().unreadableCount === 0)
      await setRecoveryToken(secureStorage, userId, null);
  }
}
