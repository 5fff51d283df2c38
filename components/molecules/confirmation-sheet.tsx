import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/atoms/button';

import { BottomSheet } from './bottom-sheet';

export interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
