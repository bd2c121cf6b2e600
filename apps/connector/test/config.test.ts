import { expect, it } from 'vitest';
import { loadConfig } from '../src/config';

const SETTINGS = {
  SERVER_URL: 'https://home.example.com',
  API_TOKEN: 'sdc_token',
  MATTER_STORAGE_DIRECTORY: 'matter-storage',
};

it.each([
  [{ SERVER_URL: undefined }, 'SERVER_URL must be a URL'],
  [{ SERVER_URL: 'home.example.com' }, 'SERVER_URL must be a URL'],
  [{ SERVER_URL: 'localhost:8080' }, 'SERVER_URL must be a URL'],
  [{ API_TOKEN: ' ' }, 'API_TOKEN is missing'],
  [{ API_TOKEN: '“secret”' }, 'API_TOKEN has characters'],
  [{ HOME_ASSISTANT_MQTT_URL: 'http://homeassistant.local:8123' }, 'MQTT_URL must be a URL'],
  [{ HOME_ASSISTANT_MQTT_URL: 'mqtt://user:secret#1@broker' }, /percent-encode/i],
  [{ HOME_ASSISTANT_MQTT_URL: 'mqtt://user:1/secret@broker' }, /percent-encode/i],
  [{ MATTER_STORAGE_DIRECTORY: '' }, 'Set HOME_ASSISTANT_MQTT_URL, MATTER_STORAGE_DIRECTORY'],
])('refuses %j with one line that quotes no secret', (changes, expectedMessage) => {
  const loadChangedConfig = () => loadConfig({ ...SETTINGS, ...changes });
  expect(loadChangedConfig).toThrow(expectedMessage);
  expect(loadChangedConfig).not.toThrow(/\n|secret/);
});
