import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import { Page } from './page';
import { BrandedPanel } from '../components/branded-panel';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={SearchX}
        title="There is nothing at this address"
        description="Choose Users, Clients, Exports or Settings to go on."
      />
    </Page>
  );
}

export function RenderErrorPage(): ReactNode {
  return (
    <main>
      <BrandedPanel title="Something went wrong" description="Reload the page to go on.">
        <Button variant="primary" onClick={() => window.location.reload()}>
          Reload
        </Button>
      </BrandedPanel>
    </main>
  );
}
