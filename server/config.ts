import { z } from 'zod';
import { mapLayersSetting } from './map/setting';

const count = (fallback: number): z.ZodType<number> =>
  z.coerce.number().int().nonnegative().default(fallback);
const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SERVER_SECRET: z.string().min(32, 'must be at least 32 characters'),
  IMAGE_FOLDER: z.string(),
  IMAGE_QUOTA_MB: count(5120),
  WEB_FOLDER: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: count(3000),
  TRUSTED_PROXIES: list,
  ALLOWED_ORIGINS: list,
  MAP_LAYERS: mapLayersSetting,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SMS_HOURLY_PER_NUMBER: count(8),
  SMS_HOURLY_PER_ADDRESS: count(60),
  SMS_HOURLY_OVERALL: count(5000),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Checks settings against a schema and names each one that is missing or wrong. Empty counts as missing. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.infer<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
}

export function readConfig(env: Environment): Config {
  return readSettings(configSchema, env);
}
