import { createStableId } from '../model/device-model';
import type { Entity } from './entity';

/** The platform is a part of the key, because Home Assistant cannot change that of a component. */
export function getComponentKey({ platform, key = 'main' }: Entity): string {
  return `${platform}_${key}`;
}

export function getConnectorStatusTopic(connectorId: string): string {
  return `sdc/${connectorId}/status`;
}

export type Topics = ReturnType<typeof createTopics>;

/**
 * Ids, configs and states depend on the user, so they outlast a token, and several users can share
 * a broker. Commands depend on the connector, so that a second one does not repeat them.
 */
export function createTopics(discoveryPrefix: string, userId: string, connectorId: string) {
  const instanceId = createStableId(userId);
  const root = `sdc/${instanceId}`;
  const getConfigTopic = (id: string) => `${discoveryPrefix}/device/sdc_${instanceId}/${id}/config`;
  const commandRoot = `sdc/${connectorId}`;
  const getOptionPath = (id: string, entity: Entity, option: string) =>
    `${id}/${getComponentKey(entity)}/${option.replace(/_topic$/, '')}`;
  return {
    birth: `${discoveryPrefix}/status`,
    connectorStatus: getConnectorStatusTopic(connectorId),
    configFilter: getConfigTopic('+'),
    commandFilter: `${commandRoot}/+/+/+/set`,
    getConfigTopic,
    getStateTopic: (id: string, entity: Entity, option: string) =>
      `${root}/${getOptionPath(id, entity, option)}`,
    getCommandTopic: (id: string, entity: Entity, option: string) =>
      `${commandRoot}/${getOptionPath(id, entity, option)}/set`,
    getStatusTopic: (id: string) => `${root}/${id}/status`,
    getUniqueId: (id: string) => `sdc_${instanceId}_${id}`,
    isStateTopic: (id: string, text: unknown): text is string =>
      typeof text === 'string' && text.startsWith(`${root}/${id}/`) && !/[#+]|\/set$/.test(text),
    /** Returns the id in a config topic or a command topic. */
    parseId: (topic: string) => topic.split('/').at(topic.endsWith('/config') ? -2 : 2) ?? '',
  };
}
