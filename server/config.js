import { z } from 'zod';
import { getFieldErrors } from '../src/utils/api/getFieldErrors.js';

const MODEL_VARIABLES = ['MODEL_BASE_URL', 'MODEL_API_KEY', 'MODEL_NAME'];

const createIntegerSchema = (min, max) => z.coerce.number().int().min(min).max(max);
const limitSchema = createIntegerSchema(1, 1_000_000_000);
const secondsSchema = createIntegerSchema(1, 3600);
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'expected an IP address, a CIDR range, "loopback", "linklocal" or "uniquelocal"',
);

/** Each schema maps environment variables to one section of the configuration. */
const SECTION_SCHEMAS = {
  http: z
    .object({
      HOST: z.string().default('127.0.0.1'),
      PORT: createIntegerSchema(0, 65535).default(8787),
      TRUSTED_PROXIES: z
        .string()
        .transform(list => list.split(',').map(entry => entry.trim()))
        .pipe(z.array(proxySchema))
        .default([]),
      CHAT_REQUESTS_PER_MINUTE: limitSchema.default(60),
      SUPPORT_REQUESTS_PER_HOUR: limitSchema.default(30),
      LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    })
    .transform(variables => ({
      host: variables.HOST,
      port: variables.PORT,
      trustedProxies: variables.TRUSTED_PROXIES,
      chatRequestsPerMinute: variables.CHAT_REQUESTS_PER_MINUTE,
      supportRequestsPerHour: variables.SUPPORT_REQUESTS_PER_HOUR,
      logLevel: variables.LOG_LEVEL,
    })),

  database: z
    .object({
      DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
      DATABASE_SCHEMA: z
        .string()
        .regex(/^[a-z][a-z0-9_]{0,44}$/, 'expected a lowercase SQL identifier of at most 45 characters')
        .default('piecewise'),
      MAIL_RETRY_SECONDS: secondsSchema.default(60),
      MAIL_JOB_TIMEOUT_SECONDS: secondsSchema.default(300),
    })
    .transform(variables => ({
      url: variables.DATABASE_URL,
      schema: variables.DATABASE_SCHEMA,
      mailRetrySeconds: variables.MAIL_RETRY_SECONDS,
      mailJobTimeoutSeconds: variables.MAIL_JOB_TIMEOUT_SECONDS,
    })),

  mail: z
    .object({ MAIL_FROM: z.email(), SUPPORT_EMAIL: z.email() })
    .transform(variables => ({ fromAddress: variables.MAIL_FROM, teamAddress: variables.SUPPORT_EMAIL })),

  smtp: z
    .object({
      SMTP_HOST: z.string(),
      SMTP_PORT: createIntegerSchema(1, 65535).default(587),
      SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).default('starttls'),
      SMTP_USER: z.string().optional(),
      SMTP_PASSWORD: z.string().optional(),
    })
    .refine(variables => Boolean(variables.SMTP_USER) === Boolean(variables.SMTP_PASSWORD), {
      path: ['SMTP_USER'],
      error: 'must be set together with SMTP_PASSWORD',
    })
    .transform(variables => ({
      host: variables.SMTP_HOST,
      port: variables.SMTP_PORT,
      security: variables.SMTP_SECURITY,
      user: variables.SMTP_USER,
      password: variables.SMTP_PASSWORD,
    })),

  model: z
    .object({
      MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
      MODEL_API_KEY: z.string(),
      MODEL_NAME: z.string(),
      MODEL_REPLIES_PER_DAY: limitSchema.default(1000),
      MODEL_REPLIES_PER_ADDRESS_PER_DAY: limitSchema.default(50),
      ADDRESS_HASH_SECRET: z.string().min(32),
    })
    .transform(variables => ({
      connection: {
        baseUrl: variables.MODEL_BASE_URL,
        apiKey: variables.MODEL_API_KEY,
        name: variables.MODEL_NAME,
      },
      dailyLimit: variables.MODEL_REPLIES_PER_DAY,
      dailyLimitPerAddress: variables.MODEL_REPLIES_PER_ADDRESS_PER_DAY,
      addressHashSecret: variables.ADDRESS_HASH_SECRET,
    })),
};

const describeMissingVariable = issue => (issue.input === undefined ? 'not set' : undefined);

/**
 * Reads `sectionNames` from `environment`, plus the `model` section if any of MODEL_VARIABLES is set. An
 * empty variable counts as unset. The error names every invalid variable and none of their values.
 */
export function readConfig(environment, sectionNames) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const hasModel = MODEL_VARIABLES.some(name => variables[name]);
  const config = {};
  const errors = {};

  for (const name of hasModel ? [...sectionNames, 'model'] : sectionNames) {
    const result = SECTION_SCHEMAS[name].safeParse(variables, { error: describeMissingVariable });
    if (result.success) config[name] = result.data;
    else Object.assign(errors, getFieldErrors(result.error));
  }

  const errorLines = Object.entries(errors).map(([name, message]) => `  ${name}: ${message}`);
  if (errorLines.length > 0) throw new Error(`Invalid environment variables:\n${errorLines.join('\n')}`);
  return config;
}
