import { createContext, use } from 'react';

import type { Visit } from '@/lib/visits/visit';

export const VisitContext = createContext<Visit | null>(null);

/** The visit that the enclosing `visit/[id]` or `shift/[id]` layout has loaded. */
export function useCurrentVisit(): Visit {
  const visit = use(VisitContext);
  if (!visit) throw new Error('useCurrentVisit was called outside VisitContext');
  return visit;
}
