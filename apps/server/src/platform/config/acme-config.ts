import { isIP } from 'node:net';
import { ConfigError } from './config-error';
import type { Settings } from './settings-schema';

const API_URL_BY_DNS_PROVIDER = {
  duckdns: 'https://www.duckdns.org',
  cloudflare: 'https://api.cloudflare.com',
};

export interface AcmeDnsConfig {
  provider: keyof typeof API_URL_BY_DNS_PROVIDER;
  token: string;
  apiUrl: string;
  /** Null selects the system's resolvers. */
  resolvers: string[] | null;
}

export interface AcmeConfig {
  email: string;
  directoryUrl: string;
  hosts: string[];
  /** Null selects TLS-ALPN-01. */
  dns: AcmeDnsConfig | null;
}

function findProblems(settings: Settings, hosts: string[]): string[] {
  const problems = [];
  if (settings.TLS_CERT_FILE !== undefined) {
    problems.push('ACME_EMAIL and TLS_CERT_FILE exclude each other; remove one of them');
  }
  if (settings.ACME_DNS_PROVIDER === undefined && settings.HTTPS_PORT === undefined) {
    problems.push('HTTPS_PORT or ACME_DNS_PROVIDER is required when ACME_EMAIL is set');
  }
  for (const host of hosts) {
    if (isIP(host)) {
      problems.push(
        `ACME_EMAIL requires host names in PUBLIC_URL and MQTT_PUBLIC_HOST: host=${host}`,
      );
    } else if (settings.ACME_DNS_PROVIDER === 'duckdns' && !host.endsWith('.duckdns.org')) {
      problems.push(`ACME_DNS_PROVIDER=duckdns requires names under duckdns.org: host=${host}`);
    }
  }
  return problems;
}

/** Throws a `ConfigError` for settings with which every order would fail. */
export function resolveAcmeConfig(settings: Settings, publicHost: string): AcmeConfig | null {
  const { ACME_EMAIL: email, ACME_DNS_PROVIDER: provider, ACME_DNS_TOKEN: token } = settings;
  if (email === undefined) return null;
  const hosts = [...new Set([publicHost, settings.MQTT_PUBLIC_HOST ?? publicHost])];
  const problems = findProblems(settings, hosts);
  if (problems.length > 0) throw new ConfigError(problems);
  const config = { email, directoryUrl: settings.ACME_DIRECTORY_URL, hosts, dns: null };
  if (provider === undefined || token === undefined) return config;
  const apiUrl = settings.ACME_DNS_API_URL ?? API_URL_BY_DNS_PROVIDER[provider];
  return {
    ...config,
    dns: { provider, token, apiUrl, resolvers: settings.ACME_DNS_RESOLVERS ?? null },
  };
}
