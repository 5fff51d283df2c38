import { createBrowserRouter, replace } from 'react-router';

import { ClientsPage } from './clients/clients-page';
import { ExportsPage } from './exports/exports-page';
import { SIGN_OUT_PATH, signOut } from './session/session-actions';
import { SessionGuard } from './session/session-guard';
import { SettingsPage } from './settings/settings-page';
import { ConsoleLayout } from './shell/console-layout';
import { NotFoundPage, RenderErrorPage } from './shell/error-pages';
import { UsersPage } from './users/users-page';

export const router = createBrowserRouter(
  [
    {
      Component: SessionGuard,
      ErrorBoundary: RenderErrorPage,
      HydrateFallback: () => null,
      children: [
        {
          Component: ConsoleLayout,
          children: [
            { index: true, loader: () => replace('/users') },
            { path: 'users', Component: UsersPage },
            { path: 'clients', Component: ClientsPage },
            { path: 'exports', Component: ExportsPage },
            { path: 'settings', Component: SettingsPage },
            { path: '*', Component: NotFoundPage },
          ],
        },
        {
          // Sign-out is a navigation, so that a form with unsaved changes can block it.
          path: SIGN_OUT_PATH,
          loader: () => replace('/'),
          action: async () => {
            await signOut();
            return replace('/');
          },
        },
      ],
    },
  ],
  { basename: '/admin' },
);
