import { Download, House, Settings, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';

import { BrandMark } from '../components/brand-mark';
import { ToastProvider } from '../components/toast';
import { useProfile } from '../session/profile-query';
import { SignOutButton } from '../session/sign-out-button';

const NAVIGATION_LINKS = [
  { path: '/users', label: 'Users', icon: Users },
  { path: '/clients', label: 'Clients', icon: House },
  { path: '/exports', label: 'Exports', icon: Download },
  { path: '/settings', label: 'Settings', icon: Settings },
];

export function ConsoleLayout(): ReactNode {
  const { user } = useProfile();
  return (
    <div className="console">
      <header className="sidebar">
        <div className="sidebar-brand">
          <BrandMark size={28} />
          <div>
            <strong>Home Care Clock</strong>
            <p className="overline">Office console</p>
          </div>
        </div>
        <nav className="navigation" aria-label="Console">
          {NAVIGATION_LINKS.map(({ path, label, icon: Icon }) => (
            <NavLink key={path} to={path}>
              <Icon />
              {label}
            </NavLink>
          ))}
        </nav>
        <div className="sidebar-account">
          <strong>{user.displayName}</strong>
          <p className="caption">{user.email}</p>
        </div>
        <SignOutButton />
      </header>
      <main>
        <ToastProvider>
          <Outlet />
        </ToastProvider>
      </main>
      <ScrollRestoration />
    </div>
  );
}
