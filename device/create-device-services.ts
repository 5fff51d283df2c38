import { parseApiBaseUrl } from '@/device/api-base-url';
import { createAppStateService } from '@/device/app-state-service';
import { createBiometricService } from '@/device/biometric-service';
import { createClock } from '@/device/clock';
import { createCryptoService } from '@/device/crypto-service';
import { DateTimeInput } from '@/device/date-time-input';
import { createFileStorage } from '@/device/file-storage';
import { createHttpAdapter } from '@/device/http-adapter';
import { createImageService } from '@/device/image-service';
import { createKeyValueStorage } from '@/device/key-value-storage';
import { createLocalNotificationService } from '@/device/local-notification-service';
import { createLocationService } from '@/device/location-service';
import { createMultipartService } from '@/device/multipart-service';
import { createNetworkService } from '@/device/network-service';
import { createSecureStorage } from '@/device/secure-storage';
import { createSpeechService } from '@/device/speech-service';
import { createSystemLinks } from '@/device/system-links';
import { createTemporaryFiles } from '@/device/temporary-files';
import { createWebSocketPushGateway } from '@/lib/push/websocket-push-gateway';
import type { Services } from '@/lib/services';

export function createDeviceServices(): Services {
  const apiBaseUrl = parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL);
  return {
    apiBaseUrl,
    httpAdapter: createHttpAdapter(),
    clock: createClock(),
    location: createLocationService(),
    biometrics: createBiometricService(),
    secureStorage: createSecureStorage(),
    keyValueStorage: createKeyValueStorage(),
    fileStorage: createFileStorage(),
    crypto: createCryptoService(),
    network: createNetworkService(apiBaseUrl),
    appState: createAppStateService(),
    systemLinks: createSystemLinks(),
    speech: createSpeechService(),
    images: createImageService(createTemporaryFiles()),
    multipart: createMultipartService(),
    localNotifications: createLocalNotificationService(),
    pushGateway: createWebSocketPushGateway(apiBaseUrl),
    DateTimeInput,
  };
}
