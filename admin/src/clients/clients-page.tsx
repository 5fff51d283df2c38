import type { Client } from '@home-care-clock/domain';
import { House } from 'lucide-react';
import type { ReactNode } from 'react';

import { CLIENT_FORM } from './client-form';
import { callApi } from '../api/api-client';
import type { DirectoryDefinition } from '../directory/directory-definition';
import { DirectoryPage } from '../directory/directory-page';

const CLIENT_DIRECTORY: DirectoryDefinition<Client> = {
  title: 'Clients',
  noun: 'client',
  icon: House,
  searchPlaceholder: 'Name, address or Medicaid ID',
  emptyDescription: 'Choose Add client, and coordinators can start scheduling their visits.',
  deactivationEffect:
    'No new shifts can be scheduled for them. Their past visits are kept and still appear in exports.',
  columns: [
    { title: 'Address', width: '28%', renderCell: (client) => client.address },
    { title: 'Phone', width: '18%', isMonospace: true, renderCell: (client) => client.phone },
    {
      title: 'Medicaid ID',
      width: '16%',
      isMonospace: true,
      renderCell: (client) => client.medicaidId,
    },
  ],
  getName: (client) => client.name,
  listRecords: (query, signal) => callApi('listClients', { query }, { signal }),
  setActive: (id, active) => callApi('updateClient', { params: { id }, body: { active } }),
  getDeactivationImpact: (id) => callApi('getClientDeactivationImpact', { params: { id } }),
};

export function ClientsPage(): ReactNode {
  return <DirectoryPage directory={CLIENT_DIRECTORY} recordForm={CLIENT_FORM} />;
}
