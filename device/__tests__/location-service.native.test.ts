import { describe, expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';

import { createLocationService } from '@/device/location-service';
import type { LocationFix } from '@/lib/services';

import { emitLocation, emitLocationError, locationMock } from './mocks/expo-location';

const HOME = { lat: 39.7589, lng: -84.1916 };
const location = createLocationService();

async function startWatch() {
  const fixes: LocationFix[] = [];
  const onError = jest.fn();
  const unsubscribe = await location.watchPosition((fix) => fixes.push(fix), onError);
  return { fixes, onError, unsubscribe };
}

describe('requestPermission', () => {
  it.each([
    { isGranted: true, isApproximate: false, expected: 'precise' },
    { isGranted: true, isApproximate: true, expected: 'approximate' },
    { isGranted: false, isApproximate: true, expected: 'denied' },
  ])('returns $expected without reading the position', async (testCase) => {
    locationMock.permission.isGrantedOnRequest = testCase.isGranted;
    locationMock.isApproximate = testCase.isApproximate;
    expect(await location.requestPermission()).toBe(testCase.expected);
    expect(locationMock.startedWatchCount).toBe(0);
  });

  it('does not request a permission that is already granted', async () => {
    await location.requestPermission();
    expect(await location.requestPermission()).toBe('precise');
    expect(locationMock.permissionRequestCount).toBe(1);
  });
});

describe('watchPosition', () => {
  it('delivers a better fix while the phone is stationary', async () => {
    const { fixes } = await startWatch();
    emitLocation({ ...HOME, accuracy: 1400, timestamp: 1000 });
    emitLocation({ ...HOME, accuracy: 12, timestamp: 5000 });
    expect(fixes).toEqual([
      { ...HOME, accuracyM: 1400, timestamp: 1000, mocked: false },
      { ...HOME, accuracyM: 12, timestamp: 5000, mocked: false },
    ]);
  });

  it.each([-1, 0, null])('reports the accuracy %s as unknown', async (accuracy) => {
    const { fixes } = await startWatch();
    emitLocation({ ...HOME, accuracy });
    expect(fixes).toMatchObject([{ accuracyM: null }]);
  });

  it('reports a mock provider on Android', async () => {
    const { fixes } = await startWatch();
    emitLocation({ ...HOME, accuracy: 5, mocked: true });
    expect(fixes).toMatchObject([{ mocked: Platform.OS === 'android' }]);
  });

  it('reports a provider error on iOS', async () => {
    const { onError } = await startWatch();
    emitLocationError('kCLErrorDenied');
    expect(onError.mock.calls).toEqual(Platform.OS === 'ios' ? [['kCLErrorDenied']] : []);
  });

  it('shows no system dialog when location services are off', async () => {
    locationMock.areServicesEnabled = false;
    await startWatch();
    expect(await location.hasServicesEnabled()).toBe(false);
    expect(locationMock.settingsDialogCount).toBe(0);
  });

  it('removes the native watch on unsubscribe', async () => {
    const { unsubscribe } = await startWatch();
    expect(locationMock.watches.size).toBe(1);
    unsubscribe();
    expect(locationMock.watches.size).toBe(0);
  });
});
