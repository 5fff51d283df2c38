import type { ReactNode } from 'react';

/** Whether a user or a client is active, as a word and a color. */
export function StatusChip({ isActive }: { isActive: boolean }): ReactNode {
  return (
    <span className={`chip overline ${isActive ? 'tone-info' : 'tone-neutral'}`}>
      {isActive ? 'Active' : 'Deactivated'}
    </span>
  );
}
