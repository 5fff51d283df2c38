import { EventEmitter } from 'node:events';

import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import { MockPermission } from './mock-permission';
import { createMockState } from './mock-state';

export const speechMock = createMockState(() => ({
  supportsOnDevice: true,
  /** Null makes the query reject, as Android's recognizer can. */
  installedLocales: [new Intl.DateTimeFormat().resolvedOptions().locale] as string[] | null,
  microphonePermission: new MockPermission(),
  startOptions: null as ExpoSpeechRecognitionOptions | null,
  events: new EventEmitter(),
}));

export function emitTranscript(transcript: string, isFinal: boolean) {
  speechMock.events.emit('result', { isFinal, results: [{ transcript }] });
}

export const ExpoSpeechRecognitionModule = {
  supportsOnDeviceRecognition: () => speechMock.supportsOnDevice,

  async getSupportedLocales() {
    if (!speechMock.installedLocales) throw new Error('Failed to retrieve supported locales');
    return { installedLocales: speechMock.installedLocales };
  },

  getMicrophonePermissionsAsync: async () => speechMock.microphonePermission.getResponse(),

  requestMicrophonePermissionsAsync: async () =>
    speechMock.microphonePermission.requestPermission(),

  addListener(eventName: string, listener: (event: unknown) => void) {
    speechMock.events.on(eventName, listener);
    return { remove: () => speechMock.events.off(eventName, listener) };
  },

  start(options: ExpoSpeechRecognitionOptions) {
    speechMock.startOptions = options;
  },

  stop: () => speechMock.events.emit('end'),
};
