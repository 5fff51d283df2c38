import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/button';
import { BottomSheet } from '@/components/molecules/bottom-sheet';
import { ErrorNotice } from '@/components/molecules/error-notice';

export interface BiometricOfferSheetProps {
  biometricName: string;
  error: string | null;
  onAnswer: (isEnabled: boolean) => void;
}

export function BiometricOfferSheet({
  biometricName,
  error,
  onAnswer,
}: BiometricOfferSheetProps): ReactElement {
  return (
    <BottomSheet
      title={`Unlock with ${biometricName}?`}
      message="Open the app without typing your password, even with no signal. Anyone whose face or fingerprint is saved on this phone can open it, so skip this on a shared phone."
      onClose={() => onAnswer(false)}
      requiresChoice
    >
      <ErrorNotice message={error} />
      <Button label={`Turn on ${biometricName}`} icon="unlock" onPress={() => onAnswer(true)} />
      <Button label="Not now" variant="plain" onPress={() => onAnswer(false)} />
    </BottomSheet>
  );
}
