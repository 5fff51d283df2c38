import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function PanelSection({ title, hint, children }: PanelSectionProps): ReactElement {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      {children}
      {hint && <p aria-live="polite">{hint}</p>}
    </section>
  );
}
