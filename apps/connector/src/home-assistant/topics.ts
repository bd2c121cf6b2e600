import { createStableId } from '../model/device-model';
import type { Entity } from './entity';

/** The platform is a part of the key, because Home Assistant cannot change that of a component. */
export function getComponentKey({ platform, key = 'main' }: Entity): string {
  return `${platform}_${key}`;
}

export type Topics = ReturnType<typeof createTopics>;

/** The topics depend on the user, so they outlast a token, and several users can share a broker. */
export function createTopics(discoveryPrefix: string, userId: string) {
  const instanceId = createStableId(userId);
  const root = `sdc/${instanceId}`;
  const getConfigTopic = (id: string) => `${discoveryPrefix}/device/sdc_${instanceId}/${id}/config`;
  const getStateTopic = (id: string, entity: Entity, option: string) =>
    `${root}/${id}/${getComponentKey(entity)}/${option.replace(/_topic$/, '')}`;
  return {
    /** Constant, so that a new connection ends a broken one before it publishes its status. */
    clientId: `sdc_${instanceId}`,
    birth: `${discoveryPrefix}/status`,
    connectorStatus: `${root}/status`,
    configFilter: getConfigTopic('+'),
    commandFilter: `${root}/+/+/+/set`,
    getConfigTopic,
    getStateTopic,
    getCommandTopic: (id: string, entity: Entity, option: string) =>
      `${getStateTopic(id, entity, option)}/set`,
    getStatusTopic: (id: string) => `${root}/${id}/status`,
    getUniqueId: (id: string) => `sdc_${instanceId}_${id}`,
    isStateTopic: (id: string, text: unknown): text is string =>
      typeof text === 'string' && text.startsWith(`${root}/${id}/`) && !/[#+]|\/set$/.test(text),
    /** Returns the id in a config topic or a command topic. */
    parseId: (topic: string) => topic.split('/').at(topic.endsWith('/config') ? -2 : 2) ?? '',
  };
}
