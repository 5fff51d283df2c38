import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { BiometricService } from './biometric-service';
import type { DateTimeInputProps } from './date-time-input';
import type { LocationService } from './location-service';
import type { ImageService, MultipartService, SpeechService } from './media-services';
import type { LocalNotificationService, PushGateway } from './notification-services';
import type {
  CryptoService,
  FileStorage,
  KeyValueStorage,
  SecureStorage,
} from './storage-services';
import type { AppStateService, Clock, NetworkService, SystemLinks } from './system-services';

export type * from './biometric-service';
export type * from './date-time-input';
export type * from './location-service';
export type * from './media-services';
export type * from './notification-services';
export type * from './storage-services';
export type * from './system-services';
export type * from './unsubscribe';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  clock: Clock;
  location: LocationService;
  biometrics: BiometricService;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  crypto: CryptoService;
  network: NetworkService;
  appState: AppStateService;
  systemLinks: SystemLinks;
  speech: SpeechService;
  images: ImageService;
  multipart: MultipartService;
  localNotifications: LocalNotificationService;
  pushGateway: PushGateway;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
