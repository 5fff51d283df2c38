import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';

import { createSpeechService } from '@/device/speech-service';

import { emitTranscript, speechMock } from './mocks/expo-speech-recognition';

const speech = createSpeechService();

function setPlatformVersion(version: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function startRecognition() {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  return { ...listener, session: speech.startRecognition(listener) };
}

beforeEach(() => setPlatformVersion(33));

describe('getAvailability', () => {
  it('is available before the permission is requested, and shows no dialog', async () => {
    expect(await speech.getAvailability()).toBe('available');
    expect(speechMock.microphonePermission.dialogCount).toBe(0);
  });

  it.each([
    { supportsOnDevice: false },
    { installedLocales: ['zu-ZA'] },
    { installedLocales: null },
  ])('is unsupported with %j', async (recognizerState) => {
    Object.assign(speechMock, recognizerState);
    expect(await speech.getAvailability()).toBe('unsupported');
  });

  it('is unsupported below Android 13', async () => {
    setPlatformVersion(32);
    const expected = Platform.select({ ios: 'available', android: 'unsupported' });
    expect(await speech.getAvailability()).toBe(expected);
  });

  it('is denied once the OS will not ask for the microphone again', async () => {
    speechMock.microphonePermission.isGrantedOnRequest = false;
    await speech.requestPermission();
    expect(await speech.requestPermission()).toBe(false);
    expect(await speech.getAvailability()).toBe('denied');
  });
});

describe('startRecognition', () => {
  it('recognizes on the device, in the locale whose support was checked', () => {
    startRecognition();
    expect(speechMock.startOptions).toMatchObject({
      requiresOnDeviceRecognition: true,
      continuous: true,
      lang: speechMock.installedLocales?.[0],
    });
  });

  it('delivers each transcript, then ends once', () => {
    const { session, onTranscript, onEnd } = startRecognition();
    emitTranscript('Ate lunch', true);
    emitTranscript('and', false);
    session.stopRecognition();
    emitTranscript('text of a later session', true);
    session.stopRecognition();
    expect(onTranscript.mock.calls).toEqual([
      ['Ate lunch', true],
      ['and', false],
    ]);
    expect(onEnd.mock.calls).toEqual([[null]]);
  });

  it('ends on an error, whether or not an end event follows', () => {
    const { onEnd } = startRecognition();
    speechMock.events.emit('error', { error: 'not-allowed' });
    expect(onEnd.mock.calls).toEqual([['not-allowed']]);
    speechMock.events.emit('end');
    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});
