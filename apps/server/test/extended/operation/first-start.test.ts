import { readFileSync } from 'node:fs';
import { dropDatabase } from '@sdc/dev/stack/database-schema';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';
import { useServerBundle } from '../../support/server-bundle';
import { dropSchema, generateSchemaName, TEST_DATABASE_URL } from '../../support/test-database';
import { createTestSettings } from '../../support/test-server';
import { executeSql } from './operation-fixtures';

const bundle = useServerBundle();
const isPortPrivileged =
  Number(readFileSync('/proc/sys/net/ipv4/ip_unprivileged_port_start', 'utf8')) > 443;

it('prints the commands that create a missing role and a missing database', async () => {
  const name = generateSchemaName();
  const url = Object.assign(new URL(TEST_DATABASE_URL), {
    username: name,
    password: 'hunter2',
    pathname: name,
  });
  const runServer = () =>
    bundle.runBundle(['dist/main.js'], createTestSettings({ DATABASE_URL: url.href }));
  expect((await runServer()).stderr).toContain(
    `sudo -u postgres createuser --createdb --pwprompt ${name}\n`,
  );

  await executeSql(TEST_DATABASE_URL, `create role ${name} login password 'hunter2'`);
  onTestFinished(async () => {
    await dropDatabase(TEST_DATABASE_URL, name);
    await executeSql(TEST_DATABASE_URL, `drop role ${name}`);
  });
  const { exitCode, stderr } = await runServer();
  expect(exitCode).toBe(1);
  expect(stderr).toContain(`sudo -u postgres createdb --owner ${name} ${name}\n`);
  expect(stderr).not.toContain('hunter2');
});

it.runIf(isPortPrivileged)('prints the command that allows port 443', async () => {
  const env = createTestSettings({ HTTPS_PORT: '443' });
  onTestFinished(() => dropSchema(env.DATABASE_SCHEMA));
  const launcher =
    process.getuid() === 0
      ? ['setpriv', '--bounding-set=-net_bind_service', '--inh-caps=-net_bind_service']
      : ['env'];
  const { stderr } = await execa({
    cwd: bundle.directory,
    env,
    reject: false,
    timeout: 30_000,
  })`${launcher} ${process.execPath} dist/main.js`;
  expect(stderr).toContain(`sudo setcap cap_net_bind_service=+ep ${process.execPath}\n`);
});
