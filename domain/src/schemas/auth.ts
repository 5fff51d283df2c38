import { z } from 'zod';

import { agencySchema } from './agency';
import { createRequiredTextSchema, storableTextSchema } from './primitives';
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, newPasswordSchema, userSchema } from './user';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const existingPasswordSchema = storableTextSchema
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Passwords have at most ${MAX_PASSWORD_LENGTH} characters.`);

export const loginSchema = z.object({
  email: createRequiredTextSchema(MAX_EMAIL_LENGTH, 'Enter your agency email.').toLowerCase(),
  password: existingPasswordSchema,
});

export const refreshSchema = z.object({ refreshToken: storableTextSchema.min(1).max(500) });

export const changePasswordSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export const profileSchema = z.object({ user: userSchema, agency: agencySchema });

export const authResultSchema = profileSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Lifetime of `accessToken` in seconds. */
  expiresIn: z.int(),
});

export type Profile = z.infer<typeof profileSchema>;
export type AuthResult = z.infer<typeof authResultSchema>;
