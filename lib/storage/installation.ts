import type { Services } from '@/lib/services';

import { KEY_PREFIXES, SECURE_KEYS } from './storage-keys';

/**
 * Clears keychain entries that outlived an earlier installation on iOS. Any key of this app
 * counts as the installation marker, so an existing outbox never loses its encryption key.
 */
export async function initializeInstallation({
  keyValueStorage,
  secureStorage,
}: Services): Promise<void> {
  const prefixes = Object.values(KEY_PREFIXES);
  const keys = await keyValueStorage.getAllKeys();
  if (keys.some((key) => prefixes.some((prefix) => key.startsWith(prefix)))) return;

  await Promise.all(Object.values(SECURE_KEYS).map((key) => secureStorage.removeItem(key)));
  await keyValueStorage.setItem(KEY_PREFIXES.installation, 'true');
}
