import { findFreePort } from '@sdc/dev/stack/free-port';
import { startStack } from '@sdc/dev/stack/start-stack';
import { execa } from 'execa';
import { stat, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../../../server/test/support/temporary-directory';
import { MAX_MESSAGE_AGE_MS } from '../../src/home-assistant/broker-connection';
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
  const waitForOutput = (text) => expect.poll(() => output, { timeout: 30_000 }).toContain(text);
  await waitForOutput(expectedText);
  return { subprocess, waitForOutput, stop: stopProgram };
}

async function startHousehold() {
  const stack = await startStack();
  onTestFinished(stack.stop);
  return { stack, household: await createHousehold(stack) };
}

it('runs as the built bundle on Mosquitto, through crashes of both', async () => {
  const directory = await createTemporaryDirectory();
  const [{ stack, household }] = await Promise.all([
    startHousehold(),
    execa`${process.execPath} --import tsx ${BUILD_SCRIPT} --output-directory ${directory}`,
  ]);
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
    stderr: expect.not.stringContaining('\n'),
  });

  // Without a server, matter.js is loaded but opens no socket.
  const withoutServer = await startConnector('refused the user name or password', {
    HOME_ASSISTANT_MQTT_URL: brokerUrl.replace('secret', 'mistyped'),
    SERVER_URL: `http://127.0.0.1:${await findFreePort()}`,
    MATTER_STORAGE_DIRECTORY: 'matter-storage',
  });
  expect(await withoutServer.stop('SIGTERM')).toBe(0);
  expect((await withoutServer.subprocess).stderr.split('\n').sort()).toEqual([
    expect.stringContaining('Cannot reach SERVER_URL'),
    expect.not.stringContaining('mistyped'),
  ]);
  expect((await stat(join(directory, 'matter-storage'))).mode & 0o777).toBe(0o700);

  const firstConnector = await startConnector();
  await expect.poll(() => homeAssistant.readState('lock.Lock')).toBe('LOCKED');
  broker.subprocess.kill('SIGSTOP');
  const delivery = homeAssistant.sendCommand('lock.Lock', 'UNLOCK');
  // The processes have their own clocks.
  await waitForDelay(1.5 * MAX_MESSAGE_AGE_MS);
  broker.subprocess.kill('SIGCONT');
  await delivery;
  await firstConnector.waitForOutput('had stalled');
  expect(household.devices.Lock.readValue('Lock State')).toBe(1);
  await firstConnector.stop('SIGKILL');
  await expectUnavailable();

  await homeAssistant.sendCommand('lock.Lock', 'UNLOCK', { retain: true });
  const connector = await startConnector();
  await expect.poll(() => homeAssistant.readState('lock.Lock')).toBe('LOCKED');
  await broker.stop('SIGKILL');
  homeAssistant.payloadsByTopic.clear();
  await startBroker();
  await expect.poll(() => homeAssistant.readState('lock.Lock')).toBe('LOCKED');
  await checkAllKinds(household, { homeAssistant });

  expect(await connector.stop('SIGTERM')).toBe(0);
  await expectUnavailable();
  expect(homeAssistant.removedUniqueIds).toEqual([]);
});
