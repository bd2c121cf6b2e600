import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseDeviceList } from '@sdc/provisioning';
import { execa } from 'execa';
import { expect, it } from 'vitest';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const bundle = useServerBundle();

async function prepareCommand(count: number) {
  const { settings, pool } = await startServerProcess(bundle);
  const directory = await createTemporaryDirectory();
  const env = { ...settings, MQTT_PUBLIC_HOST: 'localhost' };
  const options = [`--count=${count}`, `--output-directory=${directory}`];
  const args = ['dist/cli.js', 'node', 'create-credentials', ...options];
  return {
    directory,
    commandLine: [process.execPath, ...args].map((word) => `'${word}'`).join(' '),
    runProgram: execa({ cwd: bundle.directory, env, reject: false }),
    runCommand: () => bundle.runBundle(args, env),
    countIdentities: async () => (await pool.query('select from node_identities')).rowCount,
  };
}

it('registers and prints 501 nodes, in two manifests that Add several imports', async () => {
  const { directory, runCommand, countIdentities } = await prepareCommand(501);
  const { stdout, stderr } = await runCommand();

  const readOutput = (name) => readFileSync(join(directory, name), 'utf8');
  const manifests = ['manifest.csv', 'manifest-2.csv'].map(readOutput);
  expect(manifests.map((text) => parseDeviceList(text).targets.length)).toEqual([500, 1]);
  const nodeIds = manifests.join('').match(/^\w{22}/gm);
  expect(stdout.split('\n')).toEqual(nodeIds.toSorted().map((id) => join(directory, id)));
  const sheets = ['labels.html', 'labels-2.html'].map(readOutput);
  expect(sheets.join('').match(/(?<=<small>)\w+/g)).toEqual(nodeIds);
  expect(await countIdentities()).toBe(501);
  expect(stderr).not.toContain('of 501');
});

it('shows a progress bar on a terminal', async () => {
  const { commandLine, runProgram } = await prepareCommand(30);
  const { stdout } = await runProgram`script -qec ${commandLine} /dev/null`;
  expect(stdout).toMatch(/\[-+\] 0 of 30.*\[=+\] 30 of 30.*labels\.html/s);
});

it('leaves no file and no identity when the last write fails', async () => {
  const { directory, commandLine, runProgram, countIdentities } = await prepareCommand(60);
  // The file size limit admits the images, but not the label sheet.
  const result = await runProgram`sh -c ${`ulimit -f 64; exec ${commandLine}`}`;

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^No credentials were created: EFBIG/),
  });
  expect(readdirSync(directory)).toEqual([]);
  expect(await countIdentities()).toBe(0);
});

it.each([
  ['SIGINT', []],
  ['SIGKILL', [expect.stringMatching(/^\.incomplete-/)]],
])('leaves no node directory and no identity after %s', async (signal, expectedNames) => {
  const { directory, runCommand, countIdentities } = await prepareCommand(10_000);
  const command = runCommand();
  await expect.poll(() => readdirSync(directory, { recursive: true }).length).toBeGreaterThan(200);
  command.kill(signal);

  expect(await command).toMatchObject({ failed: true, stdout: '' });
  expect(readdirSync(directory)).toEqual(expectedNames);
  expect(await countIdentities()).toBe(0);
});
