import { agencySchema, updateAgencySchema } from '../../schemas/agency';
import { clientSchema, createClientSchema, updateClientSchema } from '../../schemas/client';
import {
  createUserSchema,
  deactivationImpactSchema,
  updateUserSchema,
  userSchema,
} from '../../schemas/user';
import { createPageSchema } from '../pagination';
import { directoryQuerySchema, reportQuerySchema } from '../queries';
import { idParamsSchema, type RouteTable } from '../route-definition';

export const AGENCY_ROUTES = {
  listUsers: {
    method: 'GET',
    path: '/users',
    access: 'coordinator',
    summary: 'List users by name',
    query: directoryQuerySchema,
    response: createPageSchema(userSchema),
  },
  createUser: {
    method: 'POST',
    path: '/users',
    access: 'admin',
    summary: 'Create a user',
    body: createUserSchema,
    response: userSchema,
    createsRecord: true,
  },
  updateUser: {
    method: 'PATCH',
    path: '/users/:id',
    access: 'admin',
    summary: 'Edit or deactivate a user, or set their password',
    params: idParamsSchema,
    body: updateUserSchema,
    response: userSchema,
  },
  getUserDeactivationImpact: {
    method: 'GET',
    path: '/users/:id/deactivation-impact',
    access: 'admin',
    summary: 'Count the future shifts and open entries of a user',
    params: idParamsSchema,
    response: deactivationImpactSchema,
  },
  listClients: {
    method: 'GET',
    path: '/clients',
    access: 'coordinator',
    summary: 'List clients by name',
    query: directoryQuerySchema,
    response: createPageSchema(clientSchema),
  },
  getClient: {
    method: 'GET',
    path: '/clients/:id',
    access: 'caregiver',
    summary: 'Get a client; a caregiver needs an assigned shift',
    params: idParamsSchema,
    response: clientSchema,
  },
  createClient: {
    method: 'POST',
    path: '/clients',
    access: 'admin',
    summary: 'Create a client',
    body: createClientSchema,
    response: clientSchema,
    createsRecord: true,
  },
  updateClient: {
    method: 'PATCH',
    path: '/clients/:id',
    access: 'admin',
    summary: 'Edit or deactivate a client',
    params: idParamsSchema,
    body: updateClientSchema,
    response: clientSchema,
  },
  getClientDeactivationImpact: {
    method: 'GET',
    path: '/clients/:id/deactivation-impact',
    access: 'admin',
    summary: 'Count the future shifts and open entries of a client',
    params: idParamsSchema,
    response: deactivationImpactSchema,
  },
  updateAgency: {
    method: 'PATCH',
    path: '/agency',
    access: 'admin',
    summary: 'Change agency settings',
    body: updateAgencySchema,
    response: agencySchema,
  },
  exportVisits: {
    method: 'GET',
    path: '/reports/visits.csv',
    access: 'admin',
    summary: 'Export one row per worked or missed visit',
    query: reportQuerySchema,
    responseContentType: 'text/csv',
  },
  exportHours: {
    method: 'GET',
    path: '/reports/hours.csv',
    access: 'admin',
    summary: 'Export totals per caregiver and week',
    query: reportQuerySchema,
    responseContentType: 'text/csv',
  },
} as const satisfies RouteTable;
