import { createShiftSchema, updateShiftSchema } from '../../schemas/shift';
import { shiftDetailSchema } from '../../schemas/shift-detail';
import { createPageSchema } from '../pagination';
import { shiftQuerySchema } from '../queries';
import { idParamsSchema, type RouteTable } from '../route-definition';

export const SHIFT_ROUTES = {
  listShifts: {
    method: 'GET',
    path: '/shifts',
    access: 'caregiver',
    summary: 'List shifts that overlap a range, plus any that the caller is clocked in to',
    query: shiftQuerySchema,
    response: createPageSchema(shiftDetailSchema),
  },
  getShift: {
    method: 'GET',
    path: '/shifts/:id',
    access: 'caregiver',
    summary: 'Get a shift',
    params: idParamsSchema,
    response: shiftDetailSchema,
  },
  createShift: {
    method: 'POST',
    path: '/shifts',
    access: 'coordinator',
    summary: 'Create a shift, or replace the one named by replacesShiftId',
    body: createShiftSchema,
    response: shiftDetailSchema,
    createsRecord: true,
  },
  updateShift: {
    method: 'PATCH',
    path: '/shifts/:id',
    access: 'coordinator',
    summary: 'Change the times, tasks or service type of a shift',
    params: idParamsSchema,
    body: updateShiftSchema,
    response: shiftDetailSchema,
  },
  cancelShift: {
    method: 'POST',
    path: '/shifts/:id/cancel',
    access: 'coordinator',
    summary: 'Cancel a shift',
    params: idParamsSchema,
    response: shiftDetailSchema,
  },
} as const satisfies RouteTable;
