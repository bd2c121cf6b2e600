import { isIP } from 'node:net';
import { emailSchema, normalizeEmail } from '@sdc/contracts';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const LETS_ENCRYPT_DIRECTORY_URL = 'https://acme-v02.api.letsencrypt.org/directory';

function splitList(text: string): string[] {
  return text.split(/[\s,;]+/).filter((entry) => entry !== '');
}

function defineUrlSchema(...protocols: string[]) {
  const prefixes = protocols.map((protocol) => `${protocol}://`).join(' or ');
  const pattern = new RegExp(`^(${protocols.join('|')})://`, 'i');
  return z.string('is required').refine((url) => pattern.test(url) && URL.canParse(url), {
    error: `must be a URL that starts with ${prefixes}`,
    abort: true,
  });
}

function defineIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .refine((value) => Number.isInteger(value) && value >= min && value <= max, message);
}

const portSchema = defineIntegerSchema(0, 65_535);
const dayCountSchema = defineIntegerSchema(1, 36_500);

const hostSchema = z
  .string()
  .toLowerCase()
  .refine(
    (host) => z.union([z.hostname(), z.ipv6()]).safeParse(host).success,
    'must be a host name or an IP address, without scheme or port',
  );

const originSchema = defineUrlSchema('http', 'https')
  .refine((url) => new URL(url).pathname === '/', 'must not have a path')
  .transform((url) => new URL(url).origin);

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const TRUST_PROXY_MESSAGE = 'must be true, false or a list of proxy IP addresses and CIDR ranges';
const trustProxySchema = z.union(
  [
    z.stringbool(),
    z
      .string()
      .transform(splitList)
      .refine((list) => z.array(proxyAddressSchema).safeParse(list).success, TRUST_PROXY_MESSAGE),
  ],
  TRUST_PROXY_MESSAGE,
);

const allowlistSchema = z
  .string()
  .transform((text) => splitList(text).map(normalizeEmail))
  .refine(
    (entries) => entries.every((entry) => emailSchema.safeParse(entry.replace(/^@/, 'a@')).success),
    'must be a list of e-mail addresses and @domains',
  );

const resolverListSchema = z
  .string()
  .transform(splitList)
  .refine(
    (entries) => entries.every((entry) => isIP(entry.replace(/^([\d.]+):[1-9]\d{0,4}$/, '$1'))),
    'must be a list of IP addresses; an IPv4 address may have a port',
  );

/** An address without a prefix length is a network of one address. */
function addPrefixLength(entry: string): string {
  return entry.includes('/') ? entry : `${entry}/${entry.includes(':') ? 128 : 32}`;
}

const networksSchema = z
  .string()
  .transform((text) => splitList(text).map(addPrefixLength))
  .refine(
    (networks) => z.array(z.union([z.cidrv4(), z.cidrv6()])).safeParse(networks).success,
    'must be a list of IP addresses and CIDR ranges, such as 192.168.1.0/24',
  );

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export const settingsSchema = z.object({
  DATABASE_URL: defineUrlSchema('postgres', 'postgresql'),
  DATABASE_SCHEMA: z
    .string()
    .regex(/^[a-z_][a-z0-9_]{0,62}$/, 'must be an identifier of a-z, 0-9 and _')
    .default('public'),
  APP_SECRET: z
    .string('is required; generate one with `openssl rand -hex 32`')
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  PUBLIC_URL: originSchema.optional(),
  FIRMWARE_DOWNLOAD_URL: originSchema.optional(),
  HOST: hostSchema.default('0.0.0.0'),
  PORT: portSchema.default(8080),
  HTTPS_PORT: portSchema.optional(),
  TRUST_PROXY: trustProxySchema.default(false),
  MQTT_PORT: portSchema.default(8883),
  MQTT_PUBLIC_HOST: hostSchema.optional(),
  MQTT_PUBLIC_PORT: portSchema.optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  ACME_EMAIL: z.email('must be an e-mail address').optional(),
  ACME_DIRECTORY_URL: defineUrlSchema('https').default(LETS_ENCRYPT_DIRECTORY_URL),
  ACME_DNS_PROVIDER: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['duckdns', 'cloudflare'], 'must be duckdns or cloudflare'))
    .optional(),
  ACME_DNS_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII text without spaces')
    .optional(),
  ACME_DNS_API_URL: originSchema.optional(),
  ACME_DNS_RESOLVERS: resolverListSchema.optional(),
  BACKUP_DIRECTORY: z.string().optional(),
  SMTP_URL: defineUrlSchema('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address').optional(),
  SIGNUP_ALLOWLIST: allowlistSchema.optional(),
  REDIS_URL: defineUrlSchema('redis', 'rediss').optional(),
  HISTORY_RAW_RETENTION_DAYS: dayCountSchema.default(30),
  HISTORY_HOURLY_RETENTION_DAYS: dayCountSchema.optional(),
  POSTHOG_KEY: z.string().optional(),
  POSTHOG_HOST: defineUrlSchema('http', 'https').default('https://us.i.posthog.com'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_BASE_URL: originSchema.default('https://exp.host'),
  OUTBOUND_ALLOWED_NETWORKS: networksSchema.default([]),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
  WEB_APP_DIRECTORY: z.string().optional(),
});

export type Settings = z.output<typeof settingsSchema>;
