import { getFieldErrors } from '@home-care-clock/domain';
import { config as loadEnvironmentFile } from 'dotenv';
import { z } from 'zod';

import { StartupError } from './startup-errors';

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const trustProxySchema = z
  .string()
  .transform((value) => z.stringbool().safeParse(value).data ?? value)
  .refine(
    (value) =>
      typeof value === 'boolean' ||
      value.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
    'Expected true, false, or a comma-separated list of IP addresses and CIDR ranges.',
  );

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected a URL such as postgres://user:password@localhost:5432/home_care_clock.',
  }),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  TOKEN_SECRET: z
    .string('Expected at least 32 characters, such as the output of `openssl rand -hex 32`.')
    .min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('Expected an integer from 0 to 65535.')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: trustProxySchema.default(false),
});

/** Throws a `StartupError` that names each invalid setting, by `settingNames` where it has one. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  values: unknown,
  settingNames: Record<string, string> = {},
): Settings {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = Object.entries(getFieldErrors(result.error)).map(
    ([field, message]) => `${settingNames[field] ?? field}: ${message}`,
  );
  throw new StartupError(problems.join(' '));
}

/** Reads the process environment over `.env`. An empty variable counts as unset. */
export function readEnvironment<Settings>(schema: z.ZodType<Settings>): Settings {
  loadEnvironmentFile({ quiet: true });
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  return parseSettings(schema, Object.fromEntries(variables));
}
