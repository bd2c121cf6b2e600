import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { ConfigError } from './config-error';
import { settingsSchema, type Settings } from './settings-schema';

export type Environment = Record<string, string | undefined>;

/** Values of these settings are, or may contain, credentials. */
const SECRET_NAME_PATTERN = /(_SECRET|_TOKEN|(DATABASE|SMTP|REDIS)_URL)$/;

const DEPENDENT_SETTINGS = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['TLS_KEY_FILE', 'TLS_CERT_FILE'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['ACME_EMAIL', 'PUBLIC_URL'],
  ['ACME_DNS_PROVIDER', 'ACME_EMAIL'],
  ['ACME_DNS_PROVIDER', 'ACME_DNS_TOKEN'],
  ['ACME_DNS_TOKEN', 'ACME_DNS_PROVIDER'],
] as const;

function findMissingDependencies(environment: Environment): string[] {
  return DEPENDENT_SETTINGS.filter(
    ([name, requiredName]) => name in environment && !(requiredName in environment),
  ).map(([name, requiredName]) => `${requiredName} is required when ${name} is set`);
}

function findMissingFiles(environment: Environment): string[] {
  return ['TLS_CERT_FILE', 'TLS_KEY_FILE'].flatMap((name) => {
    const path = environment[name];
    return path === undefined || existsSync(path) ? [] : `${name} must name a file: value=${path}`;
  });
}

/** Validates all settings at once. A blank value counts as unset. */
export function parseSettings(rawEnvironment: Environment): Settings {
  const environment = Object.fromEntries(
    Object.entries(rawEnvironment)
      .map(([name, value = '']) => [name, value.trim()] as const)
      .filter(([, value]) => value !== ''),
  );
  const result = settingsSchema.safeParse(environment);
  const problems = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    const value = SECRET_NAME_PATTERN.test(name) ? undefined : environment[name];
    return value === undefined ? `${name} ${message}` : `${name} ${message}: value=${value}`;
  });
  problems.push(...findMissingDependencies(environment), ...findMissingFiles(environment));
  if (!result.success || problems.length > 0) throw new ConfigError(problems);
  return result.data;
}

/** Returns the settings of the file at `path`, overridden by the process environment. */
export function readEnvironment(path = '.env'): Environment {
  // TextDecoder drops the byte order mark that some Windows editors write.
  const fileText = existsSync(path) ? new TextDecoder().decode(readFileSync(path)) : '';
  return { ...parseEnv(fileText), ...process.env };
}
