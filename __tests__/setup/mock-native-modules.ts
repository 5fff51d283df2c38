import { beforeEach, jest } from '@jest/globals';

import { resetMockStates } from '@/device/__tests__/mocks/mock-state';

/** Each package is replaced by the file in device/__tests__/mocks with its unscoped name. */
const MOCKED_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-crypto',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-speech-recognition',
];

for (const packageName of MOCKED_PACKAGES) {
  const mockPath = `@/device/__tests__/mocks/${packageName.split('/').at(-1)}`;
  jest.doMock(packageName, () => jest.requireActual(mockPath));
}
jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

beforeEach(resetMockStates);
