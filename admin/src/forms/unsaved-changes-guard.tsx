import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from '../components/confirm-dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    >
      <p className="muted">What you typed hasn’t been saved.</p>
    </ConfirmDialog>
  );
}

/** While mounted, asks before a navigation, a sign-out, a reload or closing the tab. */
export function UnsavedChangesGuard(): ReactNode {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload((event) => event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={blocker.proceed} onKeepEditing={blocker.reset} />;
}
