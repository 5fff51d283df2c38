import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { describeError } from '../error-messages';
import { ApiError, hasErrorCode, NetworkError } from '../errors';
import { parseRouteResponse } from '../parse-response';
import { SERVER_TIME_HEADER } from '../route-table';

const headers = { [SERVER_TIME_HEADER]: '1772632800000' };
const PORTAL_PAGE = '<html><body>Sign in to Wi-Fi</body></html>';

describe('a response from this API', () => {
  it('yields its JSON, its bytes or nothing', () => {
    const record = { id: randomUUID() };
    const bytes = new ArrayBuffer(4);
    expect(parseRouteResponse('recoverClockEvent', { status: 201, headers, data: record })).toEqual(
      record,
    );
    expect(parseRouteResponse('getIncidentPhoto', { status: 200, headers, data: bytes })).toBe(
      bytes,
    );
    expect(parseRouteResponse('logout', { status: 204, headers, data: '' })).toBeUndefined();
  });

  it('rebuilds the error that the server threw, also from a binary body', () => {
    const error = new ApiError('shift_overlap', 'Overlap', { conflictingShiftId: randomUUID() });
    const data = error.toResponse();
    const bytes = new TextEncoder().encode(JSON.stringify(data)).buffer;
    expect(() => parseRouteResponse('createShift', { status: 409, headers, data })).toThrow(error);
    expect(() => parseRouteResponse('exportHours', { status: 409, headers, data: bytes })).toThrow(
      error,
    );
  });
});

describe.each(['createClockEvent', 'logout', 'getIncidentPhoto'] as const)(
  'a foreign response to %s',
  (routeName) => {
    it.each([
      [200, PORTAL_PAGE],
      [302, PORTAL_PAGE],
      [401, PORTAL_PAGE],
      [403, PORTAL_PAGE],
      [200, { ok: true }],
      [204, ''],
      [403, { error: { code: 'blocked_by_policy', message: 'Blocked' } }],
      [502, new ApiError('account_deactivated', 'Code does not match the status').toResponse()],
    ])('is a NetworkError for status %i with %j', (status, data) => {
      expect(() => parseRouteResponse(routeName, { status, headers: {}, data })).toThrow(
        NetworkError,
      );
    });
  },
);

it.each([
  [new ApiError('invalid_credentials', 'No match'), true],
  [new NetworkError('timeout'), false],
  [Object.assign(new Error('Incorrect credentials'), { code: 'invalid_credentials' }), false],
])('decides whether %s means incorrect credentials', (error, expected) => {
  expect(hasErrorCode(error, 'invalid_credentials')).toBe(expected);
  expect(describeError(error) === 'Incorrect credentials').toBe(expected);
});
