import { type ReactNode, useLayoutEffect, useRef } from 'react';

interface ModalProps {
  variant: 'alert' | 'drawer' | 'fullscreen';
  /** The accessible name. */
  label: string;
  /** Called on Escape. The modal stays open until its parent unmounts it. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Modal({ variant, label, onDismiss, children }: ModalProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  // A layout effect closes the dialog while it is still attached, which restores the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className={`modal modal-${variant}`}
      role={variant === 'alert' ? 'alertdialog' : undefined}
      aria-label={label}
      onCancel={(event) => {
        event.preventDefault();
        event.stopPropagation();
        // Browsers ignore preventDefault on a repeated Escape; onClose handles that case.
        if (event.cancelable) onDismiss?.();
      }}
      onClose={({ currentTarget: dialog }) => {
        if (dialog.open) return;
        dialog.showModal();
        onDismiss?.();
      }}
    >
      {children}
    </dialog>
  );
}
