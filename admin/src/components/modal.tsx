import { type ReactNode, useLayoutEffect, useRef } from 'react';

interface ModalProps {
  variant: 'alert' | 'drawer' | 'fullscreen';
  /** The accessible name. */
  label: string;
  /** Called on Escape. The modal stays open until its parent unmounts it. */
  onDismiss?: () => void;
  /** Starts on the first empty input instead of the first control. */
  focusesEmptyInput?: boolean;
  children: ReactNode;
}

export function Modal({
  variant,
  label,
  onDismiss,
  focusesEmptyInput = false,
  children,
}: ModalProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  // A layout effect closes the dialog while it is still attached, which restores the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current!;
    dialog.showModal();
    if (focusesEmptyInput)
      [...dialog.querySelectorAll('input')].find(({ value }) => !value)?.focus();
    return () => dialog.close();
  }, [focusesEmptyInput]);

  return (
    <dialog
      ref={dialogRef}
      className={`modal modal-${variant}`}
      role={variant === 'alert' ? 'alertdialog' : undefined}
      aria-label={label}
      // Left to itself, a browser closes every open dialog on a repeated Escape, even when the
      // `cancel` event is prevented.
      // eslint-disable-next-line react/no-unknown-property -- The rule predates the attribute.
      closedby="none"
      onKeyDown={(event) => {
        if (event.key !== 'Escape') return;
        event.preventDefault();
        event.stopPropagation();
        onDismiss?.();
      }}
    >
      {children}
    </dialog>
  );
}
