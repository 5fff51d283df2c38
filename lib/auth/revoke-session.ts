import type { Transport } from '@/lib/api/transport';

/** Revokes a server session that the phone no longer holds. Its access token may have expired. */
export async function revokeSession(transport: Transport, refreshToken: string): Promise<void> {
  const { accessToken } = await transport.sendRequest('refreshSession', { body: { refreshToken } });
  await transport.sendRequest('logout', {}, { accessToken });
}
