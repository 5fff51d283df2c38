import { type ReactElement, useState } from 'react';

import { Button } from '@/components/atoms/button';

import { ConfirmationSheet } from './confirmation-sheet';

export interface DiscardButtonProps {
  label: string;
  /** What is lost. */
  message: string;
  onDiscard: () => void;
}

export function DiscardButton({ label, message, onDiscard }: DiscardButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={label} icon="trash-2" variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          title={`${label}?`}
          message={message}
          confirmLabel="Yes, delete it"
          cancelLabel="Keep it"
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onDiscard();
          }}
        />
      )}
    </>
  );
}
