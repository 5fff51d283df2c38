import type { Services } from '@/lib/services';

import { createBlobMultipartService } from './blob-multipart-service';
import { createFakeAppState, type FakeAppState } from './fake-app-state';
import { createFakeBiometrics, type FakeBiometrics } from './fake-biometrics';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeImages, type FakeImages } from './fake-images';
import {
  createFakeLocalNotifications,
  type FakeLocalNotifications,
} from './fake-local-notifications';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePushGateway, type FakePushGateway } from './fake-push-gateway';
import { createFakeSpeech, type FakeSpeech } from './fake-speech';
import {
  createFakeFileStorage,
  createFakeKeyValueStorage,
  type FakeFileStorage,
  type FakeKeyValueStorage,
} from './fake-storage';
import { createFakeSystemLinks, type FakeSystemLinks } from './fake-system-links';
import { createNodeCryptoService } from './node-crypto-service';

export interface FakeServices extends Services {
  clock: FakeClock;
  location: FakeLocation;
  biometrics: FakeBiometrics;
  secureStorage: FakeKeyValueStorage;
  keyValueStorage: FakeKeyValueStorage;
  fileStorage: FakeFileStorage;
  network: FakeNetwork;
  appState: FakeAppState;
  systemLinks: FakeSystemLinks;
  speech: FakeSpeech;
  images: FakeImages;
  localNotifications: FakeLocalNotifications;
  pushGateway: FakePushGateway;
}

type OptionalServiceName =
  'apiBaseUrl' | 'clock' | 'secureStorage' | 'keyValueStorage' | 'fileStorage' | 'DateTimeInput';

export type FakeServicesOptions = Pick<FakeServices, 'httpAdapter'> &
  Partial<Pick<FakeServices, OptionalServiceName>>;

/**
 * One phone for tests that run in Node. `createFakeServices(previousServices)` models a restart:
 * the clock and the three storages carry over, and every other fake starts from its defaults.
 */
export function createFakeServices({
  httpAdapter,
  apiBaseUrl = 'https://api.example.test',
  clock = createFakeClock(),
  secureStorage = createFakeKeyValueStorage(),
  keyValueStorage = createFakeKeyValueStorage(),
  fileStorage = createFakeFileStorage(),
  DateTimeInput = () => null,
}: FakeServicesOptions): FakeServices {
  const appState = createFakeAppState();
  const crypto = createNodeCryptoService();
  return {
    apiBaseUrl,
    httpAdapter,
    clock,
    location: createFakeLocation(clock, appState),
    biometrics: createFakeBiometrics(appState),
    secureStorage,
    keyValueStorage,
    fileStorage,
    crypto,
    network: createFakeNetwork(),
    appState,
    systemLinks: createFakeSystemLinks(),
    speech: createFakeSpeech(),
    images: createFakeImages(),
    multipart: createBlobMultipartService(),
    localNotifications: createFakeLocalNotifications(),
    pushGateway: createFakePushGateway(crypto.generateUuid),
    DateTimeInput,
  };
}
