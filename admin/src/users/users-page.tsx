import type { User } from '@home-care-clock/domain';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';

import { LABEL_BY_ROLE } from './role-labels';
import { USER_FORM } from './user-form';
import { callApi } from '../api/api-client';
import type { DirectoryDefinition } from '../directory/directory-definition';
import { DirectoryPage } from '../directory/directory-page';

const USER_DIRECTORY: DirectoryDefinition<User> = {
  title: 'Users',
  noun: 'user',
  icon: Users,
  searchPlaceholder: 'Name, email or employee no.',
  emptyDescription: 'Choose Add user to issue an account to a caregiver or coordinator.',
  deactivationEffect:
    'They are signed out everywhere and can’t sign in. Their hours and notes are kept, and clock-ins still on their phone are delivered.',
  columns: [
    { title: 'Email', width: '30%', renderCell: (user) => user.email },
    { title: 'Role', width: '14%', renderCell: (user) => LABEL_BY_ROLE[user.role] },
    {
      title: 'Employee no.',
      width: '16%',
      isMonospace: true,
      renderCell: (user) => user.employeeNumber,
    },
  ],
  getName: (user) => user.displayName,
  listRecords: (query, signal) => callApi('listUsers', { query }, { signal }),
  setActive: (id, active) => callApi('updateUser', { params: { id }, body: { active } }),
  getDeactivationImpact: (id) => callApi('getUserDeactivationImpact', { params: { id } }),
};

export function UsersPage(): ReactNode {
  return <DirectoryPage directory={USER_DIRECTORY} recordForm={USER_FORM} />;
}
