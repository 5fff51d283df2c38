import { hasErrorCode, NetworkError } from '@home-care-clock/domain';

import { getTokenFields, type SessionRecord } from '@/lib/auth/session-record';
import type { SessionStore } from '@/lib/auth/session-store';
import { applySessionTimeout } from '@/lib/auth/session-timeout';

import type { SendRequest, Transport } from './transport';

export interface ApiClientOptions {
  transport: Transport;
  sessionStore: SessionStore;
  getCurrentTime(): number;
  /** Aborted when the session ends, so that no request goes out with another user's token. */
  signal: AbortSignal;
  onSessionExpired(reason: 'expired' | 'deactivated'): void;
  /** The server's clock shows that the session timed out although the device clock does not. */
  onSessionTimeout(): void;
}

/** Sends requests as the signed-in user. Concurrent 401s share one token refresh. */
export function createApiClient(options: ApiClientOptions): SendRequest {
  const { transport, sessionStore, signal } = options;
  let activeRefresh: Promise<void> | null = null;

  function requireSession(): SessionRecord {
    const session = sessionStore.getSession();
    if (!session || signal.aborted) throw new NetworkError('The sign-in session has ended');
    return session;
  }

  async function refreshTokens(): Promise<void> {
    // A refresh moves the token's expiry, so the timeout is recorded first.
    await sessionStore.checkTimeout();
    const { refreshToken } = requireSession();
    // A password unlock can replace the tokens while the request is in flight.
    const isTokenCurrent = (): boolean => requireSession().refreshToken === refreshToken;
    try {
      const result = await transport.sendRequest('refreshSession', { body: { refreshToken } });
      if (!isTokenCurrent()) return;

      const session = requireSession();
      const now = options.getCurrentTime();
      const offsetMs = transport.getServerTimeOffset();
      const checkedSession = applySessionTimeout(
        session,
        now + offsetMs - session.serverTimeOffsetMs,
      );
      const isSaved = await sessionStore.updateSession({
        ...getTokenFields(result, now, offsetMs),
        passwordReason: checkedSession.passwordReason,
      });
      // Presenting a token that is not on disk would invalidate the one that is.
      if (!isSaved) await sessionStore.updateSession({ refreshToken });
      if (checkedSession !== session) options.onSessionTimeout();
    } catch (error) {
      if (!isTokenCurrent()) return;
      if (hasErrorCode(error, 'invalid_token')) options.onSessionExpired('expired');
      throw error;
    }
  }

  const sendWithRefresh: SendRequest = async (routeName, input, requestOptions) => {
    const { accessToken } = requireSession();
    try {
      return await transport.sendRequest(routeName, input, { ...requestOptions, accessToken });
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
    }
    if (requireSession().accessToken === accessToken) {
      activeRefresh ??= refreshTokens().finally(() => (activeRefresh = null));
      await activeRefresh;
    }
    return transport.sendRequest(routeName, input, {
      ...requestOptions,
      accessToken: requireSession().accessToken,
    });
  };

  return async (routeName, input, requestOptions) => {
    try {
      return await sendWithRefresh(routeName, input, requestOptions);
    } catch (error) {
      if (hasErrorCode(error, 'account_deactivated') && !signal.aborted) {
        options.onSessionExpired('deactivated');
      }
      throw error;
    }
  };
}
