import { findFreePort } from '@sdc/dev/stack/free-port';
import { startStack } from '@sdc/dev/stack/start-stack';
import { waitUntil } from '@sdc/dev/stack/wait-until';
import { afterAll, beforeAll } from 'vitest';
import { connectHomeAssistant } from './home-assistant-client';
import { createHousehold } from './household';
import { createMatterNetwork, startController } from './matter-network';
import { startBroker } from './test-broker';
import { startConnector } from './test-connector';

/** Runs the server, a household, a broker, the connector and a client of each adapter for a file. */
export function useInstallation() {
  const installation = { addMatterHost: createMatterNetwork() };
  const createBridgeEnvironment = installation.addMatterHost();
  const createControllerEnvironment = installation.addMatterHost();

  beforeAll(async () => {
    const stack = await startStack();
    const household = await createHousehold(stack);
    const brokerPort = await findFreePort();
    const settings = {
      SERVER_URL: stack.serverUrl,
      API_TOKEN: household.token,
      HOME_ASSISTANT_MQTT_URL: `mqtt://127.0.0.1:${brokerPort}`,
      MATTER_STORAGE_DIRECTORY: 'in-memory',
    };
    const starters = {
      broker: () => startBroker(brokerPort),
      homeAssistant: () => connectHomeAssistant(settings.HOME_ASSISTANT_MQTT_URL),
      connector: () => startConnector(settings, createBridgeEnvironment),
      controller: async () => startController(await createControllerEnvironment()),
    };
    const startParty = async (name) => (installation[name] = await starters[name]());
    Object.assign(installation, { stack, household, startParty });
    for (const name of Object.keys(starters)) await startParty(name);

    const pairingCode = await waitUntil(
      'the pairing code is printed',
      60_000,
      async () => /pairing code: (\d{11})/.exec(installation.connector.lines.info.join())?.[1],
    );
    await installation.controller.pairBridge(pairingCode);
  }, 120_000);

  afterAll(async () => {
    for (const name of ['controller', 'connector', 'homeAssistant', 'broker', 'stack']) {
      await installation[name]?.stop();
    }
  });
  return installation;
}
