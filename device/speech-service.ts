import { ExpoSpeechRecognitionModule as SpeechRecognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { isPermanentlyDenied } from '@/device/permission-status';
import type { SpeechService } from '@/lib/services';

const ANDROID_13_API_LEVEL = 33;

/** The phone's language tag without Unicode extensions, such as `en-US`. */
function getDefaultLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale.replace(/-u-.*/, '');
}

/**
 * `requiresOnDeviceRecognition` is only a preference below Android 13, and iOS ignores it where it
 * is unsupported. iOS reports support for the default locale only, so no other locale is used.
 */
async function canRecognizeOnDevice(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL) return false;
  if (!SpeechRecognition.supportsOnDeviceRecognition()) return false;
  // Android rejects when its recognizer cannot list the installed languages.
  return SpeechRecognition.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(getDefaultLocale()),
    () => false,
  );
}

export function createSpeechService(): SpeechService {
  return {
    async getAvailability() {
      if (!(await canRecognizeOnDevice())) return 'unsupported';
      const permission = await SpeechRecognition.getMicrophonePermissionsAsync();
      return isPermanentlyDenied(permission) ? 'denied' : 'available';
    },

    requestPermission: async () =>
      (await SpeechRecognition.requestMicrophonePermissionsAsync()).granted,

    startRecognition(listener) {
      function endSession(errorCode: string | null): void {
        subscriptions.forEach((subscription) => subscription.remove());
        listener.onEnd(errorCode);
      }

      const subscriptions = [
        SpeechRecognition.addListener('result', ({ results: [bestResult], isFinal }) => {
          if (bestResult) listener.onTranscript(bestResult.transcript, isFinal);
        }),
        // iOS emits no `end` after a failure to start.
        SpeechRecognition.addListener('error', ({ error }) => endSession(error)),
        SpeechRecognition.addListener('end', () => endSession(null)),
      ];
      SpeechRecognition.start({
        lang: getDefaultLocale(),
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        iosTaskHint: 'dictation',
      });
      return { stopRecognition: () => SpeechRecognition.stop() };
    },
  };
}
