import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function EmptyState({ icon: Icon, title, description }: EmptyStateProps): ReactNode {
  return (
    <div className="card empty-state">
      <Icon />
      <h2>{title}</h2>
      <p className="muted">{description}</p>
    </div>
  );
}
