import type { ReactNode } from 'react';

import { useProfile } from '../session/profile-query';

interface PageProps {
  title: string;
  /** The page's main button, beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Page({ title, action, children }: PageProps): ReactNode {
  const { agency } = useProfile();
  return (
    <div className="page stack">
      <title>{`${title} · Home Care Clock`}</title>
      <div className="page-heading">
        <div>
          <p className="overline">{agency.name}</p>
          <h1>{title}</h1>
        </div>
        {action}
      </div>
      {children}
    </div>
  );
}
