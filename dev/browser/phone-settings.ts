import type { BiometricType } from '@/lib/services';

export const PHONE_SETTINGS_KEY = 'phone-settings';

export type LocationMode =
  'near' | 'far' | 'weak' | 'approximate' | 'noFix' | 'servicesOff' | 'denied' | 'browser';

export type NetworkMode = 'online' | 'offline' | 'unreachable' | 'hanging' | 'captivePortal';

/** The conditions of the simulated phone. */
export interface PhoneSettings {
  apiBaseUrl: string;
  locationMode: LocationMode;
  networkMode: NetworkMode;
  biometricType: BiometricType | null;
  /** The platform's error code for every biometric prompt; null makes prompts succeed. */
  biometricError: string | null;
  /** Added to the computer's clock. */
  clockOffsetMs: number;
  microphoneAllowed: boolean;
  cameraAllowed: boolean;
  dictatedText: string;
}

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  apiBaseUrl: 'http://127.0.0.1:3000',
  locationMode: 'near',
  networkMode: 'online',
  biometricType: 'faceId',
  biometricError: null,
  clockOffsetMs: 0,
  microphoneAllowed: true,
  cameraAllowed: true,
  dictatedText: 'ate a full lunch and walked to the mailbox . blood pressure was 120/80',
};
