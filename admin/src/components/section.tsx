import type { ReactNode } from 'react';

/** A card under a monospace label. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="section">
      <h2 className="overline">{title}</h2>
      <div className="card stack">{children}</div>
    </section>
  );
}
