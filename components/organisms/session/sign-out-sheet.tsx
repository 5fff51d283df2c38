import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/molecules/confirmation-sheet';
import { Notice } from '@/components/molecules/notice';
import type { SignOutControl } from '@/lib/auth/unlock-control';

export function SignOutSheet({ control }: { control: SignOutControl }): ReactElement | null {
  if (!control.isConfirming) return null;
  const hasUnsentRecords = control.unsentSummary !== '';
  return (
    <ConfirmationSheet
      title="Sign out?"
      message="Your schedule is removed from this phone. You’ll need a connection to sign in again."
      confirmLabel={hasUnsentRecords ? 'Sign out anyway' : 'Yes, sign out'}
      cancelLabel="Stay signed in"
      onConfirm={control.confirmSignOut}
      onClose={control.cancelSignOut}
    >
      {hasUnsentRecords && (
        <Notice
          tone="warning"
          message={`Not sent yet: ${control.unsentSummary}`}
          detail="Unsent work stays on this phone and is sent the next time you sign in here."
        />
      )}
    </ConfirmationSheet>
  );
}
