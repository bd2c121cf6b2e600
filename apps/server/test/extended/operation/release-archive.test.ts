import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { dropDatabase } from '@sdc/dev/stack/database-schema';
import { provisionBoard } from '@sdc/dev/stack/provision-board';
import { execa } from 'execa';
import { expect, it, onTestFinished, vi } from 'vitest';
import { DNS_PROVIDERS, DNS_TOKEN } from '../../support/dns-provider-servers';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { createTestClients, TEST_PASSWORD } from '../../support/test-clients';
import { generateSchemaName, TEST_DATABASE_URL } from '../../support/test-database';
import { executeSql, readDocumentedCode } from './operation-fixtures';
import { createHttpsSender, startPebble, startStockBoard } from './pebble';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../../../..');
/** Leaves 30 of the 100 MB to the web app, which is one page here. */
const MAX_INSTALLED_SIZE_KB = 70_000;
const [{ host, startProvider }] = DNS_PROVIDERS;

/** Returns a directory that holds only the archive. */
async function packageRelease() {
  const [directory, webDirectory] = [
    await createTemporaryDirectory(),
    await createTemporaryDirectory(),
  ];
  await writeFile(join(webDirectory, 'index.html'), 'page');
  await execa({ cwd: PROJECT_DIRECTORY })`npm run package -- --web-app-directory ${webDirectory}
    --output-file ${join(directory, 'smart-device-control.tar.gz')}`;
  return directory;
}

/** Returns the URL of a database that does not exist yet. */
async function createRole() {
  const name = generateSchemaName();
  await executeSql(TEST_DATABASE_URL, `create role ${name} login createdb password '${name}'`);
  onTestFinished(async () => {
    await dropDatabase(TEST_DATABASE_URL, name);
    await executeSql(TEST_DATABASE_URL, `drop role ${name}`);
  });
  return Object.assign(new URL(TEST_DATABASE_URL), {
    username: name,
    password: name,
    pathname: name,
  }).href;
}

/** Fills in the documented settings, and points the ports, the CA and DuckDNS at loopback. */
async function writeSettings(directory: string, databaseUrl: string, pebble) {
  const settings = {
    ...parseEnv(await readDocumentedCode('ACME_DNS_TOKEN')),
    DATABASE_URL: databaseUrl,
    APP_SECRET: 's'.repeat(32),
    PUBLIC_URL: `https://${host}`,
    ACME_DNS_TOKEN: DNS_TOKEN,
    ...pebble.settings,
    ACME_DNS_API_URL: await startProvider(pebble.setTxtRecord),
    HOST: '127.0.0.1',
    HTTPS_PORT: pebble.challengePort,
    PORT: 0,
    MQTT_PORT: 0,
  };
  await writeFile(
    join(directory, '.env'),
    Object.entries(settings).map((entry) => `${entry.join('=')}\n`),
  );
}

it('leads from the archive to an online board in the six documented steps', async () => {
  const [downloadDirectory, pebble] = await Promise.all([packageRelease(), startPebble()]);
  const cwd = join(downloadDirectory, 'smart-device-control');

  const databaseUrl = await createRole();

  await execa({ cwd: downloadDirectory })`sh -e -c ${await readDocumentedCode('tar -xzf')}`;

  await writeSettings(cwd, databaseUrl, pebble);

  const { NODE_EXTRA_CA_CERTS } = pebble.settings;
  const env = {
    NODE_EXTRA_CA_CERTS,
    DATABASE_URL: undefined,
    npm_config_prefer_offline: 'true',
    npm_config_audit: 'false',
  };
  const subprocess = execa({
    cwd,
    env,
    all: true,
    detached: true,
    reject: false,
  })`sh -c ${await readDocumentedCode('npm ci && npm start')}`;
  onTestFinished(async () => {
    if (subprocess.exitCode === null) process.kill(-subprocess.pid);
    await subprocess;
  });
  let output = '';
  subprocess.all.on('data', (data) => (output += data));
  await vi.waitUntil(
    () => subprocess.exitCode !== null || /Certificate obtained|"level":50/.test(output),
    90_000,
  );
  expect(output).toContain('Certificate obtained');

  const sendRequest = createHttpsSender(pebble.challengePort, host, pebble.rootPem);
  const { api, signIn } = createTestClients(sendRequest);
  const [, token] = /https:\/\/home\.duckdns\.org\/first-run#(\w+)/.exec(output);
  expect(await (await sendRequest('/first-run', { headers: { accept: 'text/html' } })).text()).toBe(
    'page',
  );
  const credentials = { email: 'owner@example.com', password: TEST_PASSWORD };
  await api.completeFirstRun({ body: { ...credentials, token, signupPolicy: 'invitedOnly' } });
  const admin = await signIn(credentials);

  const { board } = await startStockBoard(host, pebble);
  expect(await provisionBoard(admin, board)).toMatchObject({ online: true });

  await expect.poll(() => output).toContain('Backup created');
  expect((await execa({ cwd, env })`npm run cli -- backup list`).stdout).toContain('.dump');
  expect((await sendRequest('/api/docs/static/swagger-ui.css')).status).toBe(200);
  expect((await execa({ cwd, reject: false })`npm run connector`).stderr).toContain('API_TOKEN');
  await execa({ cwd })`npm ls --all`;
  expect(await readFile(join(cwd, 'package-lock.json'), 'utf8')).not.toContain('"resolved"');
  expect(await readdir(join(cwd, 'node_modules/argon2/prebuilds'))).toEqual(
    expect.arrayContaining(['linux-arm64', 'linux-x64', 'darwin-arm64']),
  );
  expect(parseInt((await execa({ cwd })`du -sk`).stdout)).toBeLessThan(MAX_INSTALLED_SIZE_KB);
});
