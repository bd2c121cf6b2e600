import { hkdfSync } from 'node:crypto';
import { resolve } from 'node:path';
import { urlToHttpOptions } from 'node:url';
import { resolveAcmeConfig, type AcmeConfig } from './acme-config';
import { parseSettings, type Environment } from './parse-settings';
import type { Settings } from './settings-schema';
import manifest from '../../../package.json' with { type: 'json' };

export const PRODUCT_NAME = 'Smart Device Control';
export const SERVER_VERSION = manifest.version;

export interface DatabaseConfig {
  url: string;
  /** Also the namespace of Redis keys and event bus channels. */
  schema: string;
}

export interface Config {
  database: DatabaseConfig;
  appSecret: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  publicHost: string;
  /** The origin from which nodes download firmware. */
  firmwareDownloadUrl: string;
  host: string;
  port: number;
  httpsPort: number | null;
  trustProxy: boolean | string[];
  mqttPort: number;
  mqttPublicHost: string;
  isMqttPublicHostExplicit: boolean;
  mqttPublicPort: number;
  tlsFiles: { certificatePath: string; keyPath: string } | null;
  acme: AcmeConfig | null;
  backupDirectory: string | null;
  mail: { smtpUrl: string; from: string } | null;
  /** Lower-case addresses and `@domains`; null admits everybody. */
  signupAllowlist: string[] | null;
  redisUrl: string | null;
  history: { rawRetentionDays: number; hourlyRetentionDays: number | null };
  analytics: { posthogKey: string; posthogHost: string } | null;
  expo: { baseUrl: string; accessToken: string | null };
  /** CIDR ranges. */
  outboundAllowedNetworks: string[];
  metricsToken: string | null;
  logLevel: string;
  webAppDirectory: string | null;
}

function resolvePublicUrl({ PUBLIC_URL, PORT, HTTPS_PORT }: Settings): string {
  const url = new URL(PUBLIC_URL ?? `http://localhost:${PORT}`);
  // With HTTPS_PORT, a plain HTTP address only redirects.
  if (HTTPS_PORT === undefined || url.protocol === 'https:') return url.origin;
  return new URL(`https://${url.hostname}:${HTTPS_PORT}`).origin;
}

/** Gives `sslmode` the meaning that it has for psql; pg treats these modes as `verify-full`. */
function resolveDatabaseUrl({ DATABASE_URL }: Settings): string {
  return DATABASE_URL.replace(/[?&]sslmode=(prefer|require|verify-ca)\b/, '$&&uselibpqcompat=true');
}

/** Throws a `ConfigError` that names every invalid setting. */
export function loadConfig(environment: Environment): Config {
  const settings = parseSettings(environment);
  const { TLS_CERT_FILE: certificatePath, TLS_KEY_FILE: keyPath } = settings;
  const { SMTP_URL: smtpUrl, MAIL_FROM: from } = settings;
  const { POSTHOG_KEY: posthogKey, POSTHOG_HOST: posthogHost } = settings;
  const publicUrl = resolvePublicUrl(settings);
  // Unlike URL.hostname, this omits the brackets of an IPv6 address.
  const publicHost = String(urlToHttpOptions(new URL(publicUrl)).hostname);
  return {
    database: { url: resolveDatabaseUrl(settings), schema: settings.DATABASE_SCHEMA },
    appSecret: settings.APP_SECRET,
    publicUrl,
    publicHost,
    firmwareDownloadUrl: new URL(settings.FIRMWARE_DOWNLOAD_URL ?? publicUrl).origin,
    host: settings.HOST,
    port: settings.PORT,
    httpsPort: settings.HTTPS_PORT ?? null,
    trustProxy: settings.TRUST_PROXY,
    mqttPort: settings.MQTT_PORT,
    mqttPublicHost: settings.MQTT_PUBLIC_HOST ?? publicHost,
    isMqttPublicHostExplicit: settings.MQTT_PUBLIC_HOST !== undefined,
    mqttPublicPort: settings.MQTT_PUBLIC_PORT ?? settings.HTTPS_PORT ?? settings.MQTT_PORT,
    tlsFiles: certificatePath && keyPath ? { certificatePath, keyPath } : null,
    acme: resolveAcmeConfig(settings, publicHost),
    backupDirectory: settings.BACKUP_DIRECTORY ? resolve(settings.BACKUP_DIRECTORY) : null,
    mail: smtpUrl && from ? { smtpUrl, from } : null,
    signupAllowlist: settings.SIGNUP_ALLOWLIST ?? null,
    redisUrl: settings.REDIS_URL ?? null,
    history: {
      rawRetentionDays: settings.HISTORY_RAW_RETENTION_DAYS,
      hourlyRetentionDays: settings.HISTORY_HOURLY_RETENTION_DAYS ?? null,
    },
    analytics: posthogKey ? { posthogKey, posthogHost } : null,
    expo: { baseUrl: settings.EXPO_BASE_URL, accessToken: settings.EXPO_ACCESS_TOKEN ?? null },
    outboundAllowedNetworks: settings.OUTBOUND_ALLOWED_NETWORKS,
    metricsToken: settings.METRICS_TOKEN ?? null,
    logLevel: settings.LOG_LEVEL,
    webAppDirectory: settings.WEB_APP_DIRECTORY ?? null,
  };
}

/** Derives an independent 256-bit key for each purpose from APP_SECRET. */
export function deriveKey(appSecret: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', appSecret, 'smart-device-control', purpose, 32));
}
