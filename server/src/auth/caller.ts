import type { User } from '@home-care-clock/domain';

/** The signed-in user of a request, as read from the database for that request. */
export interface Caller extends Pick<User, 'id' | 'agencyId' | 'role'> {
  sessionId: string;
}
