import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/platform/config/config';
import { readEnvironment } from '../../src/platform/config/parse-settings';
import { settingsSchema } from '../../src/platform/config/settings-schema';
import { createTemporaryDirectory } from '../support/temporary-directory';

const REQUIRED_SETTINGS = { DATABASE_URL: 'postgres://localhost/name', APP_SECRET: 's'.repeat(32) };

describe('loadConfig', () => {
  it('switches optional features off by default, also for blank values', () => {
    expect(loadConfig({ ...REQUIRED_SETTINGS, SMTP_URL: '', PORT: ' ' })).toMatchObject({
      publicUrl: 'http://localhost:8080',
      mqttPublicPort: 8883,
      trustProxy: false,
      mail: null,
      analytics: null,
      metricsToken: null,
    });
  });

  it.each([
    [
      { PUBLIC_URL: ' HTTPS://Devices.Example.com/ ' },
      { publicUrl: 'https://devices.example.com', mqttPublicHost: 'devices.example.com' },
    ],
    [{ PUBLIC_URL: 'http://[fd00::1]:8080' }, { mqttPublicHost: 'fd00::1' }],
    [
      { PUBLIC_URL: 'http://example.com', HTTPS_PORT: '443' },
      { publicUrl: 'https://example.com', mqttPublicPort: 443 },
    ],
    [
      { MQTT_PUBLIC_HOST: '192.0.2.1', HOST: '::' },
      { mqttPublicHost: '192.0.2.1', host: '::' },
    ],
    [{ TRUST_PROXY: 'True' }, { trustProxy: true }],
    [{ TRUST_PROXY: 'loopback, 10.0.0.0/8' }, { trustProxy: ['loopback', '10.0.0.0/8'] }],
    [
      { SIGNUP_ALLOWLIST: 'A@example.com,, @Example.org;' },
      { signupAllowlist: ['a@example.com', '@example.org'] },
    ],
    [{ LOG_LEVEL: 'WARN' }, { logLevel: 'warn' }],
  ])('reads %j', (settings, expectedConfig) => {
    expect(loadConfig({ ...REQUIRED_SETTINGS, ...settings })).toMatchObject(expectedConfig);
  });

  it('names every invalid setting at once, without the value of a secret', () => {
    const settings = {
      APP_SECRET: 'hunter2',
      PUBLIC_URL: 'example.com',
      PORT: '80a',
      TRUST_PROXY: 'nginx',
      MQTT_PUBLIC_HOST: 'example.com:443',
      TLS_CERT_FILE: 'missing.pem',
      SMTP_URL: 'user:hunter2@example.com',
      SIGNUP_ALLOWLIST: 'example.com',
    };
    expect(() => loadConfig(settings)).toThrowErrorMatchingInlineSnapshot(`
      [ConfigError: Invalid settings:
        DATABASE_URL is required
        APP_SECRET must have at least 32 characters
        PUBLIC_URL must be a URL that starts with http:// or https://: value=example.com
        PORT must be an integer from 0 to 65535: value=80a
        TRUST_PROXY must be true, false or a list of proxy IP addresses and CIDR ranges: value=nginx
        MQTT_PUBLIC_HOST must be a host name or an IP address, without scheme or port: value=example.com:443
        SMTP_URL must be a URL that starts with smtp:// or smtps://
        SIGNUP_ALLOWLIST must be a list of e-mail addresses and @domains: value=example.com
        TLS_KEY_FILE is required when TLS_CERT_FILE is set
        MAIL_FROM is required when SMTP_URL is set
        TLS_CERT_FILE must name a file: value=missing.pem]
    `);
  });
});

it('reads a .env file saved on Windows, and lets the environment override it', async () => {
  const path = join(await createTemporaryDirectory(), '.env');
  await writeFile(
    path,
    '\ufeffMQTT_PORT=1\r\n# comment\r\n\r\nMAIL_FROM = "A <a@example.com>"\r\nPATH=x',
  );
  expect(readEnvironment(path)).toMatchObject({
    MQTT_PORT: '1',
    MAIL_FROM: 'A <a@example.com>',
    PATH: process.env.PATH,
  });
});

it('documents every setting', async () => {
  const manual = await readFile(new URL('../../../../docs/settings.md', import.meta.url), 'utf8');
  expect(
    Object.keys(settingsSchema.shape).filter((name) => !manual.includes(`\`${name}\``)),
  ).toEqual([]);
});
