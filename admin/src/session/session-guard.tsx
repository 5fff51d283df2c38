import { hasRole } from '@home-care-clock/domain';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useSyncExternalStore } from 'react';
import { Outlet } from 'react-router';

import { profileQueryOptions } from './profile-query';
import { ADMINS_ONLY_MESSAGE, SignInForm } from './sign-in-form';
import { SignOutButton } from './sign-out-button';
import { getSession, subscribeToSession } from '../api/session-store';
import { BrandedPanel } from '../components/branded-panel';
import { Modal } from '../components/modal';
import { QueryStatus } from '../components/query-status';

function SignInPage(): ReactNode {
  return (
    <main>
      <BrandedPanel title="Home Care Clock" description="Sign in to the office console.">
        <SignInForm />
      </BrandedPanel>
    </main>
  );
}

function SignedInConsole({ isExpired }: { isExpired: boolean }): ReactNode {
  const profileQuery = useQuery(profileQueryOptions);
  const user = profileQuery.data?.user;

  if (!user && isExpired) return <SignInPage />;
  if (!user || !hasRole(user.role, 'admin')) {
    return (
      <main>
        <BrandedPanel title="Home Care Clock" description={user && ADMINS_ONLY_MESSAGE}>
          <QueryStatus query={profileQuery} />
          {!profileQuery.isPending && <SignOutButton />}
        </BrandedPanel>
      </main>
    );
  }
  return (
    <>
      <Outlet />
      {isExpired && (
        <Modal variant="fullscreen" label="Sign in again" focusesEmptyInput>
          <BrandedPanel
            title="Sign in again"
            description="Your sign-in has ended. Anything you were typing is still here."
          >
            <SignInForm initialEmail={user.email} />
            <SignOutButton />
          </BrandedPanel>
        </Modal>
      )}
    </>
  );
}

/** Renders the child routes for a signed-in admin, and keeps them mounted if the session expires. */
export function SessionGuard(): ReactNode {
  const session = useSyncExternalStore(subscribeToSession, getSession);
  if (!session) return <SignInPage />;
  return <SignedInConsole key={session.userId} isExpired={session.tokens === null} />;
}
