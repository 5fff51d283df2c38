import { z } from 'zod';

import { idSchema } from '../schemas/primitives';
import type { UserRole } from '../schemas/user';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** The least privileged role that may call the route. */
  access: 'public' | UserRole;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  requestContentType?: 'multipart/form-data';
  /** A route with neither `response` nor `responseContentType` answers 204. */
  response?: z.ZodType;
  responseContentType?: 'image/jpeg' | 'text/csv';
  /** The route answers 201 for a new id and 200 for a repeated one. */
  createsRecord?: true;
}

export type RouteTable = Record<string, RouteDefinition>;

export const idParamsSchema = z.object({ id: idSchema });
