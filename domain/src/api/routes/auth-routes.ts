import {
  authResultSchema,
  changePasswordSchema,
  loginSchema,
  profileSchema,
  refreshSchema,
} from '../../schemas/auth';
import type { RouteTable } from '../route-definition';

export const AUTH_ROUTES = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Check that the server can reach its database',
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Start a sign-in session',
    body: loginSchema,
    response: authResultSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Rotate the tokens; safe to repeat',
    body: refreshSchema,
    response: authResultSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    access: 'caregiver',
    summary: 'Revoke the current sign-in session',
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    access: 'caregiver',
    summary: 'Change the password and revoke the other sign-in sessions',
    body: changePasswordSchema,
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    access: 'caregiver',
    summary: 'Get the caller and their agency',
    response: profileSchema,
  },
} as const satisfies RouteTable;
