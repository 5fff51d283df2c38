/** Every secure storage entry. The keychain cannot be enumerated, so the set is fixed. */
export const SECURE_KEYS = {
  session: 'session',
  cacheKey: 'cache-key',
  outboxKey: 'outbox-key',
  recoveryTokens: 'recovery-tokens',
} as const;

/** The first segment of every key-value storage key. User data follows it with the user's id. */
export const KEY_PREFIXES = {
  installation: 'installation',
  preferences: 'preferences',
  cache: 'cache',
  drafts: 'drafts',
  outbox: 'outbox',
  staged: 'staged',
  rejection: 'rejection',
} as const;

export function getUserPrefix(area: keyof typeof KEY_PREFIXES, userId: string): string {
  return `${KEY_PREFIXES[area]}/${userId}/`;
}
