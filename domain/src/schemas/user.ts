import { z } from 'zod';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  storableTextSchema,
} from './primitives';

/** In ascending order of privilege. */
export const USER_ROLES = ['caregiver', 'coordinator', 'admin'] as const;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;

export const userSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  role: z.enum(USER_ROLES),
  displayName: z.string(),
  email: z.string(),
  active: z.boolean(),
  employeeNumber: z.string().nullable(),
});

export const userSummarySchema = userSchema.pick({ id: true, displayName: true });

const EMAIL_MESSAGE = 'Enter an email address such as name@agency.org.';

export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE }));

export const newPasswordSchema = storableTextSchema
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const userFieldsSchema = z.object({
  role: z.enum(USER_ROLES),
  displayName: createRequiredTextSchema(200, 'Enter a name.'),
  email: emailSchema,
  password: newPasswordSchema,
  employeeNumber: createOptionalTextSchema(50),
});

export const createUserSchema = userFieldsSchema.extend({ id: idSchema });
export const updateUserSchema = userFieldsSchema.extend({ active: z.boolean() }).partial();

/** What deactivating a user or a client leaves for a coordinator to resolve. */
export const deactivationImpactSchema = z.object({
  futureShiftCount: z.int(),
  openEntryCount: z.int(),
});

export type User = z.infer<typeof userSchema>;
export type UserRole = User['role'];
export type UserSummary = z.infer<typeof userSummarySchema>;
export type DeactivationImpact = z.infer<typeof deactivationImpactSchema>;

/** Whether `role` has at least the privileges of `requiredRole`. */
export function hasRole(role: UserRole, requiredRole: UserRole): boolean {
  return USER_ROLES.indexOf(role) >= USER_ROLES.indexOf(requiredRole);
}
