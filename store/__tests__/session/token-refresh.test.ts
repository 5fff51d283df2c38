import { DAY_MS, HOUR_MS, NetworkError } from '@home-care-clock/domain';
import { expect } from 'vitest';

import { matchRoute } from '@/dev/in-memory-server/match-route';
import { endSession } from '@/store/thunks/sign-out';
import { sendApiRequest } from '@/store/thunks/sync';

import {
  createDeferred,
  flushPromises,
  type SessionScenario,
  test,
  TOKEN_LIFETIME_MS,
  UNLOCKED,
} from './session-scenario';

function fetchProfile({ phone }: SessionScenario) {
  return phone.dispatch(sendApiRequest('getProfile', {}));
}

/** Holds the next refresh request until the returned function is called. */
function delayNextRefresh({ phone, backend }: SessionScenario) {
  const release = createDeferred();
  phone.services.httpAdapter = async (config) => {
    if (matchRoute(config)?.routeName === 'refreshSession') {
      phone.services.httpAdapter = backend.httpAdapter;
      await release.promise;
    }
    return backend.httpAdapter(config);
  };
  return async () => {
    await flushPromises();
    release.resolve();
    await flushPromises();
  };
}

test('shares one refresh between concurrent 401s', async ({ app }) => {
  app.clock.advanceTime(TOKEN_LIFETIME_MS);
  const profiles = await Promise.all(Array.from({ length: 5 }, () => fetchProfile(app)));
  expect(profiles.map(({ user }) => user.id)).toEqual(Array(5).fill(app.caregiver.id));
  expect(app.requestedRoutes.filter((name) => name === 'refreshSession')).toHaveLength(1);
});

test.for(['drop_response', 'timeout', 'too_many_requests', 'internal_error'] as const)(
  'field case 17: stays signed in when a refresh ends in %s',
  async (fault, { app }) => {
    for (let rotation = 0; rotation < 3; rotation++) {
      app.clock.advanceTime(TOKEN_LIFETIME_MS);
      app.backend.injectFault(fault, { routeName: 'refreshSession' });
      await expect(fetchProfile(app)).rejects.toThrow();
      await app.restartApp();
      expect((await fetchProfile(app)).user.id).toBe(app.caregiver.id);
    }
    expect(app.getSession()).toEqual(UNLOCKED);
  },
);

test('ignores the refusal of a token that a password unlock has replaced', async ({ app }) => {
  const releaseRefresh = delayNextRefresh(app);
  await app.returnFromBackground(DAY_MS);
  await app.enterPassword();
  await releaseRefresh();
  await app.returnFromBackground(HOUR_MS);
  expect(app.getSession()).toEqual(UNLOCKED);
});

test('does not repeat a request with the token of the next user', async ({ app }) => {
  const releaseRefresh = delayNextRefresh(app);
  app.clock.advanceTime(TOKEN_LIFETIME_MS);
  const result = fetchProfile(app).catch((error: unknown) => error);
  await flushPromises();
  await app.phone.dispatch(endSession('requested'));
  await app.phone.signIn(app.otherCaregiver);
  await releaseRefresh();
  expect(await result).toBeInstanceOf(NetworkError);
  expect((await fetchProfile(app)).user.id).toBe(app.otherCaregiver.id);
});
