import type { Profile } from '@home-care-clock/domain';
import { createContext, use } from 'react';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in user and their agency. Available on every screen behind sign-in. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside ProfileContext');
  return profile;
}

export function useTimezone(): string {
  return useProfile().agency.timezone;
}
