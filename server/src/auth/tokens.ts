import { createHmac, timingSafeEqual } from 'node:crypto';

import { ApiError } from '@home-care-clock/domain';

type TokenType = 'access' | 'refresh';

export interface TokenClaims {
  sessionId: string;
  /** The expiry in epoch milliseconds of an access token, or the counter of a refresh token. */
  value: number;
}

export function computeHmac(tokenSecret: string, parts: (string | number)[]): string {
  return createHmac('sha256', tokenSecret).update(JSON.stringify(parts)).digest('base64url');
}

/** `<sessionId>.<value>.<signature>`. Equal claims always give the same token. */
export function signToken(
  tokenSecret: string,
  type: TokenType,
  { sessionId, value }: TokenClaims,
): string {
  return `${sessionId}.${value}.${computeHmac(tokenSecret, [type, sessionId, value])}`;
}

export function verifyToken(tokenSecret: string, type: TokenType, token: string): TokenClaims {
  const [sessionId = '', value] = token.split('.');
  const claims = { sessionId, value: Number(value) };
  const actual = Buffer.from(token);
  const expected = Buffer.from(signToken(tokenSecret, type, claims));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError('invalid_token', `The ${type} token is missing or has an invalid signature`);
  }
  return claims;
}
