import type { Scene } from '@sdc/contracts';
import type { DeviceModel } from '../model/device-model';
import { listEntities } from './device-entities';
import { createEnumCodec, type CommandParser, type Entity } from './entity';
import { getComponentKey, type Topics } from './topics';

const ORIGIN = { name: 'Smart Device Control' };

const SCENE_ENTITY: Entity = {
  platform: 'scene',
  options: { payload_on: 'ON' },
  commands: { command_topic: createEnumCodec<[]>([['ON', []]]).parsePayload },
};

export interface DiscoveryConfig {
  components: Record<string, { platform: string; [option: string]: unknown }>;
  [option: string]: unknown;
}

/** Everything that the broker holds and accepts for one device or scene. */
export interface Discovery {
  name: string;
  config: DiscoveryConfig;
  payloadsByTopic: Map<string, string>;
  parsersByTopic: Map<string, CommandParser>;
}

interface DiscoverySource {
  id: string;
  /** Home Assistant rejects the whole config for a null in it. */
  device: { name: string; [option: string]: string | undefined };
  entities: Entity[];
  isAvailable: boolean;
}

function buildDiscovery(topics: Topics, source: DiscoverySource): Discovery {
  const { id, device, entities, isAvailable } = source;
  const payloadsByTopic = new Map<string, string>();
  const parsersByTopic = new Map<string, CommandParser>();
  const components: DiscoveryConfig['components'] = {};

  for (const entity of entities) {
    const { platform, name = null, options, states = {}, commands = {} } = entity;
    const key = getComponentKey(entity);
    const topicOptions: Record<string, string> = {};
    for (const [option, payload] of Object.entries(states)) {
      topicOptions[option] = topics.getStateTopic(id, entity, option);
      if (payload !== null) payloadsByTopic.set(topicOptions[option], payload);
    }
    for (const [option, parseCommand] of Object.entries(commands)) {
      topicOptions[option] = topics.getCommandTopic(id, entity, option);
      parsersByTopic.set(topicOptions[option], parseCommand);
    }
    const uniqueId = `${topics.getUniqueId(id)}_${key}`;
    components[key] = { platform, unique_id: uniqueId, name, ...options, ...topicOptions };
  }
  // It follows the states, so that no entity becomes available with an outdated one.
  payloadsByTopic.set(topics.getStatusTopic(id), isAvailable ? 'online' : 'offline');

  const config = {
    device: { identifiers: [topics.getUniqueId(id)], ...device },
    origin: ORIGIN,
    availability: [{ topic: topics.connectorStatus }, { topic: topics.getStatusTopic(id) }],
    availability_mode: 'all',
    components,
  };
  return { name: device.name, config, payloadsByTopic, parsersByTopic };
}

/** Returns undefined for a device that has nothing to expose. */
export function describeDevice(topics: Topics, model: DeviceModel): Discovery | undefined {
  const { id, isAvailable } = model;
  const entities = listEntities(model);
  const device = {
    name: model.displayName,
    model: model.model,
    sw_version: model.fwVersion,
    suggested_area: model.room ?? undefined,
  };
  if (entities.length === 0) return undefined;
  return buildDiscovery(topics, { id, device, entities, isAvailable });
}

export function describeScene(
  topics: Topics,
  { id, name }: Scene,
  isAvailable: boolean,
): Discovery {
  const device = { name, model: 'Scene' };
  return buildDiscovery(topics, { id, device, entities: [SCENE_ENTITY], isAvailable });
}
