import { createCryptoService } from '@/device/crypto-service';
import { createKeyValueStorage } from '@/device/key-value-storage';
import type { Services } from '@/lib/services';

import { createBrowserImageService } from './browser-image-service';
import { HtmlDateTimeInput } from './html-date-time-input';
import { createIndexedDbStorage } from './indexed-db-storage';
import { PHONE_STATE_EVENT, type PhoneControls } from './phone-controls';
import type { PhoneSettings } from './phone-settings';
import {
  getPhoneSettings,
  subscribeToPhoneSettings,
  updatePhoneSettings,
} from './phone-settings-store';
import { createSimulatedLocation } from './simulated-location';
import { createSimulatedHttpAdapter, createSimulatedNetwork } from './simulated-network';
import { createSimulatedPushGateway } from './simulated-push-gateway';
import { findClockedClient, findPushReferenceId } from './store-observer';
import { createBlobMultipartService } from '../fakes/blob-multipart-service';
import { createFakeAppState } from '../fakes/fake-app-state';
import { createFakeBiometrics } from '../fakes/fake-biometrics';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeLocalNotifications } from '../fakes/fake-local-notifications';
import { createFakeLocation } from '../fakes/fake-location';
import { createFakePushGateway } from '../fakes/fake-push-gateway';
import { createFakeSpeech } from '../fakes/fake-speech';
import { createFakeSystemLinks } from '../fakes/fake-system-links';
import { toFileStorage } from '../fakes/item-storage';

const BIOMETRIC_PROMPT_DURATION_MS = 700;

function announceStateChange(): void {
  window.parent.dispatchEvent(new Event(PHONE_STATE_EVENT));
}

/** The `device/` adapters that work in a browser, and stand-ins for the others. */
export function createBrowserPhone(): { services: Services; controls: PhoneControls } {
  const { apiBaseUrl } = getPhoneSettings();
  const crypto = createCryptoService();
  const clock = createFakeClock();
  const appState = createFakeAppState();
  const biometrics = createFakeBiometrics(appState, BIOMETRIC_PROMPT_DURATION_MS);
  const speech = createFakeSpeech();
  const systemLinks = createFakeSystemLinks(announceStateChange);
  const localNotifications = createFakeLocalNotifications(announceStateChange);
  const fakePushGateway = createFakePushGateway(crypto.generateUuid);
  const secureStorage = createIndexedDbStorage<string>('secure-storage');
  const fileStorage = toFileStorage(createIndexedDbStorage('file-storage'));

  function applySettings(settings: PhoneSettings): void {
    const { biometricError: error } = settings;
    clock.offsetMs = settings.clockOffsetMs;
    biometrics.enrolledType = settings.biometricType;
    biometrics.defaultResult = error === null ? { success: true } : { success: false, error };
    speech.availability = settings.microphoneAllowed ? 'available' : 'denied';
    speech.dictatedText = settings.dictatedText;
  }

  applySettings(getPhoneSettings());
  subscribeToPhoneSettings(applySettings);
  appState.subscribe(announceStateChange);

  return {
    services: {
      apiBaseUrl,
      httpAdapter: createSimulatedHttpAdapter(),
      clock,
      location: createSimulatedLocation(createFakeLocation(clock, appState), findClockedClient),
      biometrics,
      secureStorage,
      keyValueStorage: createKeyValueStorage(),
      fileStorage,
      crypto,
      network: createSimulatedNetwork(apiBaseUrl),
      appState,
      systemLinks,
      speech,
      images: createBrowserImageService(),
      multipart: createBlobMultipartService(),
      localNotifications,
      pushGateway: createSimulatedPushGateway(apiBaseUrl, fakePushGateway),
      DateTimeInput: HtmlDateTimeInput,
    },
    controls: {
      getState: () => ({
        appStatus: appState.getStatus(),
        notifications: localNotifications.shownNotifications,
        openedLinks: [...systemLinks.openedLinks],
        biometricPromptCount: biometrics.promptMessages.length,
      }),
      updateSettings: updatePhoneSettings,
      advanceClock: (durationMs) =>
        updatePhoneSettings({ clockOffsetMs: clock.offsetMs + durationMs }),
      setAppStatus: appState.setStatus,
      firePushMessage(kind, refId = findPushReferenceId(kind)) {
        if (refId !== undefined) fakePushGateway.fireMessage(kind, refId);
        return refId !== undefined;
      },
      pressNotification: localNotifications.pressNotification,
      getSecureStorageKeys: secureStorage.getAllKeys,
      getSecureStorageItem: secureStorage.getItem,
      getFileNames: fileStorage.listFiles,
    },
  };
}
