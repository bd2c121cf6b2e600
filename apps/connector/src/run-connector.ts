import type { Environment } from '@matter/main';
import type { Config } from './config';
import { connectToBroker } from './home-assistant/broker-connection';
import { HomeAssistantAdapter } from './home-assistant/home-assistant-adapter';
import { connectToServer } from './home/server-connection';
import type { Logger } from './logger';
import { createStableId } from './model/device-model';

interface ConnectorDependencies {
  logger: Logger;
  signal: AbortSignal;
  /** Supplies the network and the storage of the Matter bridge. */
  createMatterEnvironment: (storageDirectory: string) => Promise<Environment>;
}

/** Runs until `signal` aborts. Rejects with `SettingError` once the server refuses the token. */
export async function runConnector(
  config: Config,
  { logger, signal, createMatterEnvironment }: ConnectorDependencies,
): Promise<void> {
  const { HOME_ASSISTANT_MQTT_URL: brokerUrl, MATTER_STORAGE_DIRECTORY: storageDirectory } = config;
  const environment = storageDirectory && (await createMatterEnvironment(storageDirectory));
  if (signal.aborted) return;
  const connection = connectToServer(config.SERVER_URL.origin, config.API_TOKEN, logger);
  signal.addEventListener('abort', connection.close);
  // The id needs no response from the server, so the entities become unavailable without one.
  const broker = brokerUrl && connectToBroker(brokerUrl, createStableId(config.API_TOKEN), logger);
  let matterBridge: { stop: () => Promise<void> } | undefined;

  try {
    // An adapter that started before the first snapshot would announce that all devices are gone.
    const home = await Promise.race([connection.home, connection.closure]);
    if (!home) return;
    if (environment) {
      const { startMatterBridge } = await import('./matter/matter-bridge');
      matterBridge = await startMatterBridge(home, environment, logger);
    }
    if (broker) {
      const discoveryPrefix = config.HOME_ASSISTANT_DISCOVERY_PREFIX;
      new HomeAssistantAdapter(home, broker, discoveryPrefix, logger).start();
    }
    await connection.closure;
  } finally {
    connection.close();
    await Promise.all([broker?.stop(), matterBridge?.stop()]);
  }
}
