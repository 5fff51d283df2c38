import { CircleAlert, CircleCheck, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

const ICON_BY_TONE = { danger: CircleAlert, warning: TriangleAlert, success: CircleCheck };

interface NoticeProps {
  tone: keyof typeof ICON_BY_TONE;
  children: ReactNode;
}

export function Notice({ tone, children }: NoticeProps): ReactNode {
  const Icon = ICON_BY_TONE[tone];
  return (
    <p className={`notice tone-${tone}`} role={tone === 'danger' ? 'alert' : undefined}>
      <Icon />
      <span>{children}</span>
    </p>
  );
}
