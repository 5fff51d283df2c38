import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './button';
import { Modal } from './modal';

interface ConfirmDialogProps extends Pick<ButtonProps, 'isBusy' | 'disabled'> {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Asks before a destructive action. `isBusy` and `disabled` apply to the confirm button. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
  ...confirmButtonProps
}: ConfirmDialogProps): ReactNode {
  return (
    <Modal variant="alert" label={title} onDismiss={onCancel}>
      <div className="stack">
        <h2>{title}</h2>
        {children}
        <div className="button-row">
          <Button onClick={onCancel}>{cancelLabel}</Button>
          <Button variant="danger" onClick={onConfirm} {...confirmButtonProps}>
            {confirmLabel}
          </Button>
        </div>
      </div>
    </Modal>
  );
}
