import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services';
import { KEY_PREFIXES } from '@/lib/storage/storage-keys';
import { deserializeValue, serializeValue } from '@/lib/storage/versioned-json';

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

/** A failed read rejects. A corrupt value reads as the defaults, so that it never blocks sign-in. */
export async function readPreferences(
  storage: KeyValueStorage,
  userId: string,
): Promise<Preferences> {
  const text = await storage.getItem(getPreferencesKey(userId));
  try {
    return text === null ? DEFAULT_PREFERENCES : deserializeValue(text, preferencesSchema);
  } catch {
    return DEFAULT_PREFERENCES;
  }
}

export function writePreferences(
  storage: KeyValueStorage,
  userId: string,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(getPreferencesKey(userId), serializeValue(preferences));
}
