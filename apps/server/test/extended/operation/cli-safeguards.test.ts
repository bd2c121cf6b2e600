import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, it } from 'vitest';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTenant, expectWriteRoundTrip } from '../faults/fault-fixtures';
import { readDocumentedCode } from './operation-fixtures';

const bundle = useServerBundle();

it('asks on a terminal before a command that cannot be undone', async () => {
  const server = await startServerProcess(bundle);
  const { owner, node } = await createTenant(server);
  const commands = [
    `node release ${node.nodeId}`,
    `node revoke ${node.nodeId}`,
    `user delete ${owner.email}`,
  ];
  const runOnTerminal = (command: string, input: string) =>
    execa('script', ['-qec', `'${process.execPath}' dist/cli.js ${command}`, '/dev/null'], {
      cwd: bundle.directory,
      env: server.settings,
      input,
      reject: false,
    });

  const refusals = ['no\n', '\n', '\u0004'].map((input, index) =>
    runOnTerminal(commands[index], input),
  );
  for (const result of await Promise.all(refusals)) {
    expect(result).toMatchObject({
      exitCode: 1,
      stdout: expect.stringMatching(/y\/N.+Cancelled/s),
    });
  }
  await expectWriteRoundTrip(server, { owner, node });

  expect((await runOnTerminal(commands[0], ' Yes\n')).stdout).toContain('Released');
  expect((await runOnTerminal(commands[1], 'y\n')).stdout).toContain('Revoked');
  expect((await runOnTerminal(`${commands[2]} --yes`, '')).stdout).toMatch(/^Deleted/);
});

it('writes a loopback host into credentials only if MQTT_PUBLIC_HOST names it', async () => {
  const { settings, pool } = await startServerProcess(bundle);
  const args = ['dist/cli.js', 'node', 'create-credentials', '--output-directory=credentials'];
  const createCredentials = (overrides) => bundle.runBundle(args, { ...settings, ...overrides });

  for (const overrides of [{}, { PUBLIC_URL: 'http://127.0.0.1:8080' }]) {
    expect(await createCredentials(overrides)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Set PUBLIC_URL or MQTT_PUBLIC_HOST'),
    });
  }
  expect(existsSync(join(bundle.directory, 'credentials'))).toBe(false);

  await createCredentials({ MQTT_PUBLIC_HOST: 'localhost' });
  await createCredentials({ PUBLIC_URL: 'https://devices.example.com' });
  expect((await pool.query('select from node_identities')).rowCount).toBe(2);
});

it("gives LAN-only firmware the CA for MQTT and for updates, with the guide's commands", async () => {
  const { settings, caCertificatePem } = await startServerProcess(bundle);
  const script = (await readDocumentedCode('rmaker_mqtt_server.crt', 'docs/firmware.md'))
    .replaceAll(/\/path\/to\S+server_certs/g, '.')
    .replaceAll('npm run --silent cli --', 'node dist/cli.js');

  await execa({ cwd: bundle.directory, env: settings })`sh -e -c ${script}`;

  for (const name of ['rmaker_mqtt_server.crt', 'rmaker_ota_server.crt']) {
    expect(readFileSync(join(bundle.directory, name), 'utf8').trim()).toBe(caCertificatePem);
  }
});
