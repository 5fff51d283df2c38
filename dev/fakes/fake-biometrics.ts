import type { BiometricResult, BiometricService, BiometricType } from '@/lib/services';

import type { FakeAppState } from './fake-app-state';

export interface FakeBiometrics extends BiometricService {
  enrolledType: BiometricType | null;
  /** The result of a prompt when none is queued. */
  defaultResult: BiometricResult;
  /** The message of each prompt so far. */
  promptMessages: string[];
  /** Each prompt takes the next result. A pending promise keeps its prompt open. */
  queueResults(...results: (BiometricResult | Promise<BiometricResult>)[]): void;
}

/** Starts with nothing enrolled. With a `promptDurationMs` of 0, a prompt uses no timer. */
export function createFakeBiometrics(appState: FakeAppState, promptDurationMs = 0): FakeBiometrics {
  const queuedResults: (BiometricResult | Promise<BiometricResult>)[] = [];
  const biometrics: FakeBiometrics = {
    enrolledType: null,
    defaultResult: { success: true },
    promptMessages: [],
    queueResults: (...results) => void queuedResults.push(...results),
    getEnrolledType: async () => biometrics.enrolledType,
    async authenticateUser(promptMessage) {
      if (biometrics.enrolledType === null) return { success: false, error: 'not_enrolled' };
      biometrics.promptMessages.push(promptMessage);
      return appState.showSystemDialog(async () => {
        if (promptDurationMs > 0)
          await new Promise((resolve) => setTimeout(resolve, promptDurationMs));
        return queuedResults.shift() ?? biometrics.defaultResult;
      });
    },
  };
  return biometrics;
}
