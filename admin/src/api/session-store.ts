import type { AuthResult } from '@home-care-clock/domain';

const STORAGE_KEY = 'home-care-clock.console-session';

export interface ConsoleSession {
  userId: string;
  /** Null once the server has refused them. The page stays mounted until the next sign-in. */
  tokens: Pick<AuthResult, 'accessToken' | 'refreshToken'> | null;
}

// sessionStorage survives a reload and ends with the tab, which suits a shared office computer.
let session: ConsoleSession | null = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null');
const listeners = new Set<() => void>();

function setSession(nextSession: ConsoleSession | null): void {
  session = nextSession;
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  listeners.forEach((listener) => listener());
}

export function getSession(): ConsoleSession | null {
  return session;
}

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function storeSession({ user, accessToken, refreshToken }: AuthResult): void {
  setSession({ userId: user.id, tokens: { accessToken, refreshToken } });
}

export function expireSession(): void {
  if (session) setSession({ ...session, tokens: null });
}

export function clearSession(): void {
  setSession(null);
}
