import { findFreePort } from '@sdc/dev/stack/free-port';
import { provisionBoard } from '@sdc/dev/stack/provision-board';
import { startStack } from '@sdc/dev/stack/start-stack';
import { channel } from 'node:diagnostics_channel';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { connectHomeAssistant } from './support/home-assistant-client';
import { startBroker } from './support/test-broker';
import { startConnector } from './support/test-connector';

let stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.stop());

async function createScenario(model = 'switch', firmware = {}) {
  const user = await stack.createUser();
  const board = await stack.simulator.addBoard({ model, firmware });
  const node = await provisionBoard(user, board, { room: 'Hall' });
  const token = await user.api.createApiToken({ body: { name: 'Test', scopes: ['control'] } });
  const port = await findFreePort();
  const brokerUrl = `mqtt://127.0.0.1:${port}`;
  const broker = await startBroker(port, {
    authenticate: (_client, username, password, done) =>
      done(null, username === undefined || password.toString() === 'p@ss:w/100%'),
  });
  onTestFinished(broker.stop);
  const homeAssistant = await connectHomeAssistant(brokerUrl);
  onTestFinished(homeAssistant.stop);

  function launchConnector(settings = {}) {
    const connector = startConnector({
      SERVER_URL: `${stack.serverUrl}/`,
      API_TOKEN: ` ${token.token}\n`,
      HOME_ASSISTANT_MQTT_URL: brokerUrl,
      ...settings,
    });
    onTestFinished(() => connector.stop().catch(() => undefined));
    return connector;
  }

  const expectState = (id) => expect.poll(() => homeAssistant.readState(id));
  return { user, board, node, token, port, homeAssistant, launchConnector, expectState };
}

it('follows a rename, a hidden param, a new kind and a removal', async () => {
  const { user, node, homeAssistant, launchConnector, expectState } = await createScenario('fan');
  launchConnector();
  await expectState('fan.Fan').toBe('OFF');
  const { config, device } = homeAssistant.findEntity('fan.Fan');
  expect(device.suggested_area).toBe('Hall');
  const params = { nodeId: node.id };
  async function expectEntities(changes, expectedIds) {
    await user.api.updateNode({ params, body: { devices: [{ name: 'Fan', ...changes }] } });
    await expect
      .poll(() => new Set(homeAssistant.listEntities().map(({ id }) => id)))
      .toEqual(new Set(['event.Vent Alert', ...expectedIds]));
  }

  await expectEntities({ displayName: 'Vent' }, ['fan.Vent']);
  expect(homeAssistant.findEntity('fan.Vent').config).toEqual(config);
  await expectEntities({ kind: 'switch' }, ['switch.Vent', 'number.Vent Speed']);
  await expectEntities({ params: [{ name: 'Speed', isHidden: true }] }, ['switch.Vent']);
  await expectEntities({ kind: 'lock', isInverted: true }, ['lock.Vent']);
  await expectState('lock.Vent').toBe('LOCKED');

  await user.api.removeNode({ params });
  await expect.poll(homeAssistant.listEntities).toEqual([]);
  await expect
    .poll(() => [...homeAssistant.payloadsByTopic.values()].filter(Boolean))
    .toEqual(['online']);
});

it('adds a new share, and refuses commands if it is for viewing', async () => {
  const { user, homeAssistant, launchConnector, expectState } = await createScenario();
  const connector = launchConnector();
  const owner = await stack.createUser();
  const node = await provisionBoard(owner, await stack.simulator.addBoard({ model: 'outlet' }));
  const { id } = await owner.api.createShareRequest({
    body: { toEmail: user.email, nodeIds: [node.id], accessLevel: 'view' },
  });
  await user.api.acceptShareRequest({ params: { id } });
  await expectState('switch.Outlet').toBe('OFF');
  await homeAssistant.sendCommand('switch.Outlet', 'ON');
  await expect.poll(() => connector.lines.error).toEqual([expect.stringContaining('only view')]);
});

it('removes at its start what disappeared while it was stopped', async () => {
  const { user, node, homeAssistant, launchConnector, expectState } = await createScenario('lock');
  const outlet = await provisionBoard(user, await stack.simulator.addBoard({ model: 'outlet' }));
  const connector = launchConnector();
  await expectState('sensor.Lock Battery').toBe('82');
  await connector.stop();
  await user.api.removeNode({ params: { nodeId: outlet.id } });
  await user.api.updateNode({
    params: { nodeId: node.id },
    body: { devices: [{ name: 'Lock', params: [{ name: 'Battery', isHidden: true }] }] },
  });

  const { token } = await user.api.createApiToken({ body: { name: 'New', scopes: ['control'] } });
  launchConnector({ API_TOKEN: token });
  await expect
    .poll(() => homeAssistant.listEntities().map(({ id }) => id))
    .toEqual(['lock.Lock', 'event.Lock Alert']);
});

it('restores a config that Home Assistant has cleared', async () => {
  const { homeAssistant, launchConnector, expectState } = await createScenario();
  launchConnector();
  await expectState('switch.Switch').toBe('ON');
  const { configTopic } = homeAssistant.findEntity('switch.Switch');
  await homeAssistant.client.publishAsync(configTopic, '', { retain: true });
  await expect.poll(() => homeAssistant.removedUniqueIds).not.toEqual([]);
  await expectState('switch.Switch').toBe('ON');
});

it('runs scenes and triggers, and forwards alerts', async () => {
  const { user, board, node, homeAssistant, launchConnector, expectState } =
    await createScenario('all-controls');
  launchConnector();
  await expectState('sensor.Irrigation Run count').toBe('0');
  const actions = [{ nodeId: node.id, deviceName: 'Irrigation', param: 'Zone', value: 3 }];
  const { id } = await user.api.createScene({ body: { name: 'Evening', actions } });
  await expect.poll(() => homeAssistant.findEntity('scene.Evening')?.isAvailable).toBe(true);
  await homeAssistant.sendCommand('scene.Evening', 'ON');
  await expectState('number.Irrigation Zone').toBe('3');
  await user.api.deleteScene({ params: { id } });
  await expect.poll(() => homeAssistant.findEntity('scene.Evening')).toBeUndefined();

  await homeAssistant.sendCommand('button.Irrigation Water now', 'PRESS');
  await expectState('sensor.Irrigation Run count').toBe('1');
  board.pressButton();
  await expectState('event.Irrigation Alert').toBe(
    '{"event_type":"alert","message":"The water tank is empty"}',
  );
});

it('sends a light command as one write group, and shows no state without a report', async () => {
  const { board, homeAssistant, launchConnector, expectState } = await createScenario('light', {
    omitsWriteReports: true,
  });
  launchConnector();
  await expectState('light.Light').toContain('"brightness":25');
  const requestPaths = [];
  const requestChannel = channel('http.server.request.start');
  const recordRequest = ({ request }) => requestPaths.push(request.url);
  requestChannel.subscribe(recordRequest);
  onTestFinished(() => requestChannel.unsubscribe(recordRequest));

  await homeAssistant.sendCommand(
    'light.Light',
    '{"state":"ON","brightness":70,"color":{"h":20,"s":30}}',
  );
  await expect
    .poll(() =>
      ['Brightness', 'Hue', 'Saturation'].map((name) => board.getParamValue('Light', name)),
    )
    .toEqual([70, 20, 30]);
  expect(requestPaths).toEqual(['/api/writes']);
  expect(homeAssistant.readState('light.Light')).toContain('"brightness":25');
});

it('runs no retained or invalid command', async () => {
  const { board, homeAssistant, launchConnector, expectState } =
    await createScenario('all-controls');
  const firstConnector = launchConnector();
  await expectState('number.Irrigation Cycles').toBe('2');
  await firstConnector.stop();
  await expectState('number.Irrigation Cycles').toBeUndefined();
  await homeAssistant.sendCommand('number.Irrigation Cycles', '7', { retain: true });

  const { lines } = launchConnector();
  await expectState('number.Irrigation Cycles').toBe('2');
  await homeAssistant.sendCommand('number.Irrigation Cycles', '');
  await expect
    .poll(() => lines.error)
    .toEqual(['An MQTT message for "Irrigation" failed: payload must be a number']);

  // The commands of a device run in order, so the earlier ones would have arrived before this one.
  await homeAssistant.sendCommand('number.Irrigation Zone', '4');
  await expectState('number.Irrigation Zone').toBe('4');
  expect(board.getParamValue('Irrigation', 'Cycles')).toBe(2);
});

it('exposes neither a lock that its token omits nor a scene that unlocks it', async () => {
  const { user, node, homeAssistant, launchConnector, expectState } = await createScenario();
  const lock = await provisionBoard(user, await stack.simulator.addBoard({ model: 'lock' }));
  const actions = [
    { nodeId: node.id, deviceName: 'Switch', param: 'Power', value: true },
    { nodeId: lock.id, deviceName: 'Lock', param: 'Lock State', value: 0 },
  ];
  await user.api.createScene({ body: { name: 'Arrival', actions } });
  const body = { name: 'Selected', scopes: ['control'], nodeIds: [node.id] };
  launchConnector({ API_TOKEN: (await user.api.createApiToken({ body })).token });
  await expectState('switch.Switch').toBe('ON');
  expect(homeAssistant.listEntities().map(({ id }) => id)).toEqual([
    'switch.Switch',
    'event.Switch Alert',
  ]);
});

it('corrects a retained online status while the server is unreachable', async () => {
  const { homeAssistant, launchConnector, expectState } = await createScenario();
  const connector = launchConnector();
  await expectState('switch.Switch').toBe('ON');
  await connector.stop();
  await expectState('switch.Switch').toBeUndefined();
  const [topic] = [...homeAssistant.payloadsByTopic].find(([, payload]) => payload === 'offline');
  await homeAssistant.client.publishAsync(topic, 'online', { retain: true });
  await expectState('switch.Switch').toBe('ON');

  launchConnector({ SERVER_URL: `http://127.0.0.1:${await findFreePort()}` });
  await expect.poll(() => homeAssistant.findEntity('switch.Switch').isAvailable).toBe(false);
});

it('stops when its token is revoked, and leaves the entities unavailable', async () => {
  const { user, token, homeAssistant, launchConnector, expectState } = await createScenario();
  const { completion } = launchConnector();
  await expectState('switch.Switch').toBe('ON');
  await Promise.all([
    expect(completion).rejects.toThrow('refused API_TOKEN'),
    user.api.revokeApiToken({ params: { id: token.id } }),
  ]);
  await expect.poll(() => homeAssistant.findEntity('switch.Switch').isAvailable).toBe(false);
});

it('gives one line for a wrong token, address or broker password', async () => {
  const { port, launchConnector, expectState } = await createScenario();
  const refused = launchConnector({ API_TOKEN: 'sdc_mistyped' });
  await expect(refused.completion).rejects.toThrow('refused API_TOKEN');
  expect(refused.lines.error).toEqual([]);

  for (const [settings, pattern] of [
    [{ SERVER_URL: `http://127.0.0.1:${await findFreePort()}` }, /SERVER_URL.*ECONNREFUSED/],
    [{ HOME_ASSISTANT_MQTT_URL: `mqtt://user:secret@127.0.0.1:${port}` }, /name or password/],
    [{ HOME_ASSISTANT_MQTT_URL: `mqtt://127.0.0.1:${stack.mqttPort}` }, /Cannot reach the broker/],
  ]) {
    const { lines, stop } = launchConnector(settings);
    await expect.poll(() => lines.error).toEqual([expect.stringMatching(pattern)]);
    expect(lines.error[0]).not.toContain('secret');
    await stop();
  }

  launchConnector({ HOME_ASSISTANT_MQTT_URL: `mqtt://user:p@ss:w%2F100%@127.0.0.1:${port}` });
  await expectState('switch.Switch').toBe('ON');
});
