import mqtt from 'mqtt';

export type HomeAssistantClient = Awaited<ReturnType<typeof connectHomeAssistant>>;

/** Follows discovery messages by Home Assistant's rules, and sends its commands. */
export async function connectHomeAssistant(brokerUrl: string) {
  const client = await mqtt.connectAsync(brokerUrl, { reconnectPeriod: 50 });
  const payloadsByTopic = new Map<string, string>();
  const configsByTopic = new Map();
  const removedUniqueIds: string[] = [];

  function applyConfig(topic: string, payload: string) {
    const previousComponents = configsByTopic.get(topic)?.components ?? {};
    const config = payload === '' ? undefined : JSON.parse(payload);
    const components = { ...previousComponents, ...config?.components };
    for (const key of Object.keys(components)) {
      if (config && Object.keys(components[key]).length > 1) continue;
      if (previousComponents[key]) removedUniqueIds.push(previousComponents[key].unique_id);
      Reflect.deleteProperty(components, key);
    }
    if (config) configsByTopic.set(topic, { ...config, components });
    else configsByTopic.delete(topic);
  }

  client.on('message', (topic, payload) => {
    if (topic.endsWith('/config')) applyConfig(topic, payload.toString());
    else payloadsByTopic.set(topic, payload.toString());
  });
  await client.subscribeAsync(['homeassistant/device/+/+/config', 'sdc/#']);
  await client.publishAsync('homeassistant/status', 'online');

  function listEntities() {
    return [...configsByTopic].flatMap(([configTopic, { device, components, availability }]) =>
      Object.values(components).map((config) => ({
        id: `${config.platform}.${[device.name, config.name].filter(Boolean).join(' ')}`,
        config,
        configTopic,
        device,
        isAvailable: availability.every(({ topic }) => payloadsByTopic.get(topic) === 'online'),
      })),
    );
  }

  /** `id` is the platform and the full name, such as `sensor.Lock Battery`. */
  const findEntity = (id: string) => listEntities().find((entity) => entity.id === id);

  return {
    client,
    payloadsByTopic,
    removedUniqueIds,
    listEntities,
    findEntity,
    readState: (id: string, option = 'state_topic') =>
      findEntity(id)?.isAvailable ? payloadsByTopic.get(findEntity(id).config[option]) : undefined,
    sendCommand: (id: string, payload: string, { option = 'command_topic', retain = false } = {}) =>
      client.publishAsync(findEntity(id).config[option], payload, { retain, qos: 1 }),
    stop: () => client.endAsync(true),
  };
}
