import { randomUUID } from 'node:crypto';

import { HOUR_MS, toIsoString } from '@home-care-clock/domain';
import { jest } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/contexts/services-context';
import { createFakePushGateway } from '@/dev/fakes/fake-push-gateway';
import { offsetCoordinates } from '@/dev/fakes/offset-coordinates';
import { signIn } from '@/dev/in-memory-server/__tests__/support/api-client';
import { startInMemoryBackend } from '@/dev/in-memory-server/__tests__/support/in-memory-backend';
import { addStaffedAgency } from '@/dev/in-memory-server/__tests__/support/test-backend';
import { emitLocation } from '@/device/__tests__/mocks/expo-location';
import { createDeviceServices } from '@/device/create-device-services';
import { createStore } from '@/store/create-store';
import { startApp } from '@/store/thunks/start-app';

// Jest has no XMLHttpRequest, and the in-memory server supplies its own adapter.
jest.mock('@/device/http-adapter');

export function advanceTimers(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(getButton(name));
  return advanceTimers();
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return advanceTimers();
}

/** The whole app on the real device adapters, whose Expo modules are mocked, and the in-memory server. */
export async function startScenario(startTime = '2027-03-04T11:00:00-05:00') {
  jest.useFakeTimers({ now: Date.parse(startTime) });
  jest.clearAllTimers();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.agency.test';
  const backend = await startInMemoryBackend({ getCurrentTime: () => Date.now() });
  const { caregiver, coordinator, client } = await addStaffedAgency(backend);
  const { callRoute } = await signIn(backend, coordinator);
  const appStateListeners = new Set<(status: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  function setAppStatus(status: AppStateStatus) {
    AppState.currentState = status;
    return act(async () => appStateListeners.forEach((listener) => listener(status)));
  }

  async function launchApp() {
    const now = Date.now();
    appStateListeners.clear();
    AppState.currentState = 'active';
    const services = {
      ...createDeviceServices(),
      httpAdapter: backend.httpAdapter,
      pushGateway: createFakePushGateway(randomUUID),
    };
    const store = createStore(services);
    renderRouter('./app', {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <Provider store={store}>{children}</Provider>
        </ServicesContext>
      ),
    });
    // `renderRouter` installs new fake timers.
    jest.setSystemTime(now);
    await act(() => store.dispatch(startApp()));
    await advanceTimers();
  }

  return {
    backend,
    caregiver,
    callRoute,
    setAppStatus,
    scheduleShift(
      start: string | number = Date.now(),
      end: string | number = new Date(start).getTime() + 2 * HOUR_MS,
    ) {
      const times = { start: toIsoString(start), end: toIsoString(end) };
      return callRoute('createShift', {
        body: {
          id: randomUUID(),
          clientId: client.id,
          caregiverId: caregiver.id,
          tasks: ['Prepare lunch'],
          ...times,
        },
      });
    },
    getServerShift: ({ id }: { id: string }) => callRoute('getShift', { params: { id } }),
    async signInCaregiver() {
      await launchApp();
      await typeText('Email', ` ${caregiver.email.toUpperCase()} `);
      await typeText('Password', caregiver.password);
      await pressButton('Sign in');
      await advanceTimers();
    },
    restartApp() {
      screen.unmount();
      return launchApp();
    },
    async reportLocation(meters: number, accuracy = 12) {
      await act(async () => emitLocation({ ...offsetCoordinates(client, meters), accuracy }));
      await advanceTimers();
    },
  };
}
