import { fileURLToPath } from 'node:url';
import express from 'express';
import { z } from 'zod/v3';
import {
  validateDvsaVariables,
  groupRegisterSettings,
  LIVE_DVLA_URL,
  LIVE_DVSA_URL,
} from './services/registry/registerSettings.js';

const DEFAULT_WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

const requiredText = z.string({ required_error: 'is required' }).trim();

const createUrlSchema = (...schemes) =>
  requiredText.refine(
    (text) => URL.canParse(text) && schemes.some((scheme) => text.startsWith(scheme)),
    `must be a URL that starts with ${schemes.join(' or ')}`,
  );

const createIntegerSchema = (min, max) => {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ message }).int(message).min(min, message).max(max, message);
};

const createEnumSchema = (...values) =>
  z.enum(values, { message: `must be one of: ${values.join(', ')}` });

/** "true" means one proxy: trusting every hop would let a client choose its own IP address. */
const parseTrustProxy = (text) => {
  if (text === 'false' || text === 'off') return false;
  if (text === 'true') return 1;
  return /^\d+$/.test(text) ? Number(text) : text;
};

const isValidTrustProxy = (value) => {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
};

const httpUrl = createUrlSchema('https://', 'http://');

const environmentSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 100).default(8),
  SMTP_URL: createUrlSchema('smtp://', 'smtps://'),
  MAIL_FROM: requiredText.regex(/\S@\S/, 'must contain an e-mail address'),
  PUBLIC_URL: httpUrl.transform((url) => url.replace(/\/+$/, '')),
  PORT: createIntegerSchema(0, 65535).default(4000),
  HOST: requiredText.default('127.0.0.1'),
  TRUST_PROXY: requiredText
    .default('false')
    .transform(parseTrustProxy)
    .refine(isValidTrustProxy, 'must be a proxy count or a list of IP addresses'),
  ALLOW_NEW_WORKSPACES: createEnumSchema('true', 'false')
    .default('false')
    .transform((text) => text === 'true'),
  CORS_ORIGINS: z
    .string()
    .default('')
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(httpUrl)),
  LOG_LEVEL: createEnumSchema('debug', 'info', 'warn', 'error', 'silent').default('info'),
  SENTRY_DSN: httpUrl.optional(),
  WEB_DIRECTORY: requiredText.default(DEFAULT_WEB_DIRECTORY),
  DVLA_API_KEY: requiredText.optional(),
  DVLA_URL: httpUrl.default(LIVE_DVLA_URL),
  DVSA_CLIENT_ID: requiredText.optional(),
  DVSA_CLIENT_SECRET: requiredText.optional(),
  DVSA_API_KEY: requiredText.optional(),
  DVSA_TOKEN_URL: httpUrl.optional(),
  DVSA_URL: httpUrl.default(LIVE_DVSA_URL),
});

const toCamelCase = (name) =>
  name.toLowerCase().replace(/_(.)/g, (_match, letter) => letter.toUpperCase());

/**
 * Validates environment variables and returns them under camel-case names (PORT as `port`).
 * An empty variable counts as unset. The error names each invalid variable, never its value.
 */
export const parseSettings = (environment) => {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema
    .superRefine(validateDvsaVariables)
    .safeParse(Object.fromEntries(variables));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
    throw new Error(`Correct these settings in the environment or in .env:\n${lines.join('\n')}`);
  }
  const entries = Object.entries(data).map(([name, value]) => [toCamelCase(name), value]);
  return { ...Object.fromEntries(entries), ...groupRegisterSettings(data) };
};
