import { z } from 'zod';

import { notificationSchema } from '../../schemas/notification';
import { idSchema } from '../../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../pagination';
import { idParamsSchema, type RouteTable } from '../route-definition';

const tokenParamsSchema = z.object({ token: idSchema });

export const NOTIFICATION_ROUTES = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'caregiver',
    summary: 'List the notifications of the caller, newest first',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  markNotificationRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    access: 'caregiver',
    summary: 'Mark a notification read',
    params: idParamsSchema,
    response: notificationSchema,
  },
  registerPushToken: {
    method: 'PUT',
    path: '/push-tokens/:token',
    access: 'caregiver',
    summary: 'Bind an installation token to the current sign-in session',
    params: tokenParamsSchema,
  },
  removePushToken: {
    method: 'DELETE',
    path: '/push-tokens/:token',
    access: 'caregiver',
    summary: 'Remove an installation token',
    params: tokenParamsSchema,
  },
} as const satisfies RouteTable;
