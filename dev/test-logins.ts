import type { UserRole } from '@home-care-clock/domain';

export interface TestLogin {
  displayName: string;
  email: string;
  role: UserRole;
  employeeNumber?: string;
  description: string;
}

export const TEST_PASSWORD = 'home-care-dev';

/** The seeded accounts. */
export const TEST_LOGINS = {
  dana: {
    displayName: 'Dana Whitfield',
    email: 'dana@miamivalley.test',
    employeeNumber: '1042',
    role: 'caregiver',
    description: 'Caregiver, with a visit to clock into',
  },
  marcus: {
    displayName: 'Marcus Bell',
    email: 'marcus@miamivalley.test',
    employeeNumber: '1057',
    role: 'caregiver',
    description: 'Caregiver',
  },
  priya: {
    displayName: 'Priya Raman',
    email: 'priya@miamivalley.test',
    employeeNumber: '1063',
    role: 'caregiver',
    description: 'Caregiver, evenings and nights',
  },
  coordinator: {
    displayName: 'Teresa Kowalski',
    email: 'teresa@miamivalley.test',
    role: 'coordinator',
    description: 'Coordinator',
  },
  admin: {
    displayName: 'Glenn Harper',
    email: 'glenn@miamivalley.test',
    role: 'admin',
    description: 'Admin, also for the console',
  },
  emptyAgencyCaregiver: {
    displayName: 'Noah Lindqvist',
    email: 'noah@stillwater.test',
    role: 'caregiver',
    description: 'Caregiver, agency with no shifts',
  },
  emptyAgencyAdmin: {
    displayName: 'Irene Castillo',
    email: 'irene@stillwater.test',
    role: 'admin',
    description: 'Admin, agency with no shifts',
  },
} satisfies Record<string, TestLogin>;
