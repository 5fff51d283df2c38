import type { ReactNode } from 'react';

import { BrandMark } from './brand-mark';

interface BrandedPanelProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** A centered column under the logo, for screens without the navigation. */
export function BrandedPanel({ title, description, children }: BrandedPanelProps): ReactNode {
  return (
    <div className="branded-panel stack">
      <div className="branded-panel-heading">
        <BrandMark size={56} />
        <h1>{title}</h1>
        {description && <p className="muted">{description}</p>}
      </div>
      {children}
    </div>
  );
}
