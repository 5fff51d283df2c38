import { expect, it, jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

import { createAppStateService } from '@/device/app-state-service';

const appState = createAppStateService();

it.each<[AppStateStatus, string]>([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the native status %s as %s', (nativeStatus, expected) => {
  const subscription = { remove: jest.fn() };
  const addEventListener = jest.mocked(AppState.addEventListener).mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);

  AppState.currentState = nativeStatus;
  addEventListener.mock.lastCall?.[1](nativeStatus);
  expect(appState.getStatus()).toBe(expected);
  expect(listener.mock.calls).toEqual([[expected]]);

  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
