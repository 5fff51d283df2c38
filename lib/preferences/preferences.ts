import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services';
import { KEY_PREFIXES } from '@/lib/storage/storage-keys';
import { readValue, serializeValue } from '@/lib/storage/versioned-json';

const preferencesSchema = z.object({
  biometrics: z.enum(['undecided', 'enabled', 'disabled']),
  notificationsEnabled: z.boolean(),
});

/** One user's choices on this phone. They survive sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  biometrics: 'undecided',
  notificationsEnabled: true,
};

function getPreferencesKey(userId: string): string {
  return `${KEY_PREFIXES.preferences}/${userId}`;
}

export async function readPreferences(
  storage: KeyValueStorage,
  userId: string,
): Promise<Preferences> {
  return (
    (await readValue(storage, getPreferencesKey(userId), preferencesSchema)) ?? DEFAULT_PREFERENCES
  );
}

export function writePreferences(
  storage: KeyValueStorage,
  userId: string,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(getPreferencesKey(userId), serializeValue(preferences));
}
