import { findFreePort } from '@sdc/dev/stack/free-port';
import { startStack } from '@sdc/dev/stack/start-stack';
import { execa } from 'execa';
import { stat, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../../../server/test/support/temporary-directory';
import { connectHomeAssistant } from '../support/home-assistant-client';
import { createHousehold } from '../support/household';
import { checkAllKinds } from '../support/kind-checks';

const BUILD_SCRIPT = join(import.meta.dirname, '../../build.ts');

/** Runs a program until the test ends. Resolves when it has printed `expectedText`. */
async function startProgram(cwd, [command, ...args], expectedText, env = {}) {
  const subprocess = execa(command, args, { cwd, env, all: true, reject: false });
  let output = '';
  subprocess.all.on('data', (chunk) => (output += chunk));
  async function stopProgram(signal) {
    subprocess.kill(signal);
    return (await subprocess).exitCode;
  }
  onTestFinished(() => stopProgram('SIGKILL'));
  await expect.poll(() => output, { timeout: 30_000 }).toContain(expectedText);
  return { subprocess, stop: stopProgram };
}

it('runs as the built bundle on Mosquitto, through crashes of both', async () => {
  const directory = await createTemporaryDirectory();
  await execa`${process.execPath} --import tsx ${BUILD_SCRIPT} --output-directory ${directory}`;
  const stack = await startStack();
  onTestFinished(stack.stop);
  const household = await createHousehold(stack);
  const port = await findFreePort();
  const brokerUrl = `mqtt://home:secret@127.0.0.1:${port}`;
  const writeLines = (name, lines) => writeFile(join(directory, name), `${lines.join('\n')}\n`);
  await execa({ cwd: directory })`mosquitto_passwd -c -b passwords home secret`;
  await writeLines('mosquitto.conf', [
    `user ${userInfo().username}`,
    'password_file passwords',
    `listener ${port} 127.0.0.1`,
  ]);
  await writeLines('package.json', ['{"type": "module"}']);
  await writeLines('connector.env', [
    `SERVER_URL=${stack.serverUrl}`,
    `API_TOKEN=${household.token}`,
    `HOME_ASSISTANT_MQTT_URL=${brokerUrl}`,
  ]);
  const startBroker = () =>
    startProgram(directory, ['mosquitto', '-c', 'mosquitto.conf'], 'running');
  const startConnector = (expectedText = 'Connected to the MQTT broker', settings = {}) =>
    startProgram(directory, [process.execPath, 'main.js'], expectedText, settings);

  const broker = await startBroker();
  const homeAssistant = await connectHomeAssistant(brokerUrl);
  onTestFinished(homeAssistant.stop);
  const expectUnavailable = () =>
    expect.poll(() => homeAssistant.findEntity('light.Light').isAvailable).toBe(false);

  const wrongToken = await startConnector('refused API_TOKEN', { API_TOKEN: 'sdc_mistyped' });
  expect(await wrongToken.subprocess).toMatchObject({
    exitCode: 1,
    all: expect.not.stringContaining('\n'),
  });
  const wrongPassword = await startConnector('refused the user name or password', {
    HOME_ASSISTANT_MQTT_URL: brokerUrl.replace('secret', 'mistyped'),
  });
  expect(await wrongPassword.stop('SIGTERM')).toBe(0);

  // Without a server, matter.js is loaded but opens no socket.
  const withoutServer = await startConnector('Cannot reach SERVER_URL', {
    SERVER_URL: `http://127.0.0.1:${await findFreePort()}`,
    MATTER_STORAGE_DIRECTORY: 'matter-storage',
  });
  expect(await withoutServer.stop('SIGTERM')).toBe(0);
  expect((await stat(join(directory, 'matter-storage'))).mode & 0o777).toBe(0o700);

  const firstConnector = await startConnector();
  await checkAllKinds(household, { homeAssistant });
  await firstConnector.stop('SIGKILL');
  await expectUnavailable();

  const connector = await startConnector();
  await checkAllKinds(household, { homeAssistant });
  await broker.stop('SIGKILL');
  homeAssistant.payloadsByTopic.clear();
  await startBroker();
  await checkAllKinds(household, { homeAssistant });

  expect(await connector.stop('SIGTERM')).toBe(0);
  await expectUnavailable();
  expect(homeAssistant.removedUniqueIds).toEqual([]);
});
