import { useState } from 'react';

import { useServices } from '@/contexts/services-context';

export interface SystemLinkActions {
  openMaps: (address: string) => void;
  dialNumber: (phoneNumber: string) => void;
  linkError: string | null;
}

export function useSystemLinks(): SystemLinkActions {
  const { systemLinks } = useServices();
  const [linkError, setLinkError] = useState<string | null>(null);
  const reportResult = (request: Promise<void>, failureMessage: string): void => {
    request.then(
      () => setLinkError(null),
      () => setLinkError(failureMessage),
    );
  };
  return {
    linkError,
    openMaps: (address) =>
      reportResult(systemLinks.openMaps(address), 'This phone has no maps app.'),
    dialNumber: (phoneNumber) =>
      reportResult(systemLinks.dialNumber(phoneNumber), 'The call wasn’t placed.'),
  };
}
