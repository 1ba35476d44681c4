import * as z from 'zod';

import { ConfigError } from './errors';

const MIN_JWT_SECRET_LENGTH = 32;
const MIN_JWT_SECRET_DISTINCT_CHARACTERS = 8;

export interface ServerConfig {
  databaseUrl: string;
  jwtSecret: string;
  host: string;
  port: number;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  /** Browser origins that may call the API. Phones need none. */
  corsOrigins: string[];
  logLevel: string;
}

export interface ProductionConfig extends ServerConfig {
  smtpUrl: string;
  mailFrom: string;
  photoDirectory: string;
  pushRelayUrl: string | undefined;
}

const requiredSchema = z.string('is required');
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses or CIDR ranges, separated by commas',
);
const databaseSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});
const environmentSchema = databaseSchema.extend({
  JWT_SECRET: requiredSchema
    .min(MIN_JWT_SECRET_LENGTH, `must have at least ${MIN_JWT_SECRET_LENGTH} characters`)
    .refine(
      (secret) => new Set(secret).size >= MIN_JWT_SECRET_DISTINCT_CHARACTERS,
      `must have at least ${MIN_JWT_SECRET_DISTINCT_CHARACTERS} distinct characters`,
    ),
  SMTP_URL: requiredSchema.pipe(
    z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an e-mail address'),
  PHOTO_DIRECTORY: requiredSchema,
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new ConfigError(problems.join('\n'));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readProductionConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  const values = parseEnvironment(environmentSchema, environment);

  return {
    databaseUrl: values.DATABASE_URL,
    jwtSecret: values.JWT_SECRET,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUST_PROXY,
    corsOrigins: [],
    logLevel: values.LOG_LEVEL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    photoDirectory: values.PHOTO_DIRECTORY,
    pushRelayUrl: values.PUSH_RELAY_URL,
  };
}
