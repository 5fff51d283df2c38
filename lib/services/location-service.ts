import type { Unsubscribe } from './unsubscribe';

export type LocationPermission = 'precise' | 'approximate' | 'denied';

export interface LocationFix {
  lat: number;
  lng: number;
  /** Null when the provider reports no accuracy, or one that is not positive. */
  accuracyM: number | null;
  /** The provider's time in epoch milliseconds, which can differ from the device clock. */
  timestamp: number;
  mocked: boolean;
}

export interface LocationService {
  hasServicesEnabled(): Promise<boolean>;
  /** Requests when-in-use permission. The system dialog changes the app state. */
  requestPermission(): Promise<LocationPermission>;
  /** May resolve late or never. The caller must unsubscribe in every case. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (reason: string) => void,
  ): Promise<Unsubscribe>;
}
