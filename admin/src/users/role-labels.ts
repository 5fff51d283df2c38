import type { UserRole } from '@home-care-clock/domain';

export const LABEL_BY_ROLE: Record<UserRole, string> = {
  caregiver: 'Caregiver',
  coordinator: 'Coordinator',
  admin: 'Admin',
};

export const DESCRIPTION_BY_ROLE: Record<UserRole, string> = {
  caregiver: 'Sees their own visits and clocks in and out on the phone app.',
  coordinator: 'Also schedules shifts and reviews corrections and incidents on the phone app.',
  admin: 'Can do everything a coordinator can, and use this console.',
};
