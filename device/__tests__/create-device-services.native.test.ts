import { expect, it, jest } from '@jest/globals';

import { createDeviceServices } from '@/device/create-device-services';

import { locationMock } from './mocks/expo-location';
import { notificationMock } from './mocks/expo-notifications';

jest.mock('@/device/http-adapter');

it('takes the API address from EXPO_PUBLIC_API_URL, and neither asks for nor reads location', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.org/';
  expect(createDeviceServices().apiBaseUrl).toBe('https://api.example.org');
  expect(locationMock).toMatchObject({ startedWatchCount: 0, permission: { dialogCount: 0 } });
  expect(notificationMock.permission.dialogCount).toBe(0);
});

it('refuses an API address without TLS', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://api.example.org';
  expect(createDeviceServices).toThrow('must be an https URL');
});
