/** Identifies the connector's tokens among those of the account, so it is not in the catalog. */
export const CONNECTOR_TOKEN_NAME = 'Home Assistant and voice';

export const ADAPTERS = ['homeAssistant', 'matter'] as const;
export type Adapter = (typeof ADAPTERS)[number];

const ADAPTER_SETTINGS: Record<Adapter, string> = {
  homeAssistant: 'HOME_ASSISTANT_MQTT_URL=mqtt://USER:PASSWORD@HOST:1883',
  matter: 'MATTER_STORAGE_DIRECTORY=matter-storage',
};

export function formatSettings(serverUrl: string, token: string, adapters: Adapter[]): string {
  const adapterLines = adapters.map((adapter) => ADAPTER_SETTINGS[adapter]);
  return [`SERVER_URL=${serverUrl}`, `API_TOKEN=${token}`, ...adapterLines].join('\n');
}
