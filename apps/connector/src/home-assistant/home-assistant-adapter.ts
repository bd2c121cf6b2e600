import { describeError } from '../errors';
import type { DeviceEvent, Home } from '../home/home';
import type { Logger } from '../logger';
import type { BrokerConnection } from './broker-connection';
import { buildEventEntity } from './device-entities';
import { describeDevice, describeScene } from './discovery';
import { DiscoveryPublisher } from './discovery-publisher';
import { createTopics, type Topics } from './topics';

/** Presents a home to Home Assistant by MQTT discovery, and runs its commands. */
export class HomeAssistantAdapter {
  private readonly topics: Topics;
  private readonly publisher: DiscoveryPublisher;
  private hasSubscribed = false;

  constructor(
    private readonly home: Home,
    private readonly broker: BrokerConnection,
    discoveryPrefix: string,
    private readonly logger: Logger,
  ) {
    this.topics = createTopics(discoveryPrefix, home.userId, broker.connectorId);
    this.publisher = new DiscoveryPublisher(this.topics, (topic, payload) =>
      this.publishMessage(topic, payload, { retain: true }),
    );
  }

  /** Runs until the connection to the broker is stopped. */
  start(): void {
    const { home } = this;
    for (const id of home.devicesById.keys()) this.updateDevice(id);
    for (const id of home.scenesById.keys()) this.updateScene(id);
    home.on('deviceChanged', (id) => this.updateDevice(id));
    home.on('sceneChanged', (id) => this.updateScene(id));
    home.on('deviceEvent', (id, event) => this.publishEvent(id, event));

    const { client } = this.broker;
    client.on('message', (topic, payload, { retain }) => {
      this.handleMessage(topic, payload.toString(), retain).catch((error: unknown) => {
        const name = this.publisher.discoveriesById.get(this.topics.parseId(topic))?.name;
        const subject = JSON.stringify(name ?? topic);
        this.logger.error(`An MQTT message for ${subject} failed: ${describeError(error)}`);
      });
    });
    client.on('connect', () => this.startSession());
    if (client.connected) this.startSession();
  }

  /** Each connection starts by publishing the current state, so nothing is kept for it. */
  private publishMessage(topic: string, payload: string, options: { retain: boolean }): void {
    const { client } = this.broker;
    if (!this.hasSubscribed || !client.connected || client.disconnecting) return;
    client.publish(topic, payload, options);
  }

  private startSession(): void {
    const { birth, configFilter, commandFilter } = this.topics;
    // Subscribing first makes the broker send the configs that are about to be overwritten.
    this.broker.client.subscribe([configFilter, commandFilter, birth], (error) => {
      if (error) this.logger.error(`The MQTT subscription failed: ${describeError(error)}`);
      else this.publisher.publishAll();
    });
    this.hasSubscribed = true;
  }

  private updateDevice(id: string): void {
    const device = this.home.devicesById.get(id);
    this.publisher.setDiscovery(id, device && describeDevice(this.topics, device));
  }

  private updateScene(id: string): void {
    const { scenesById, isServerReachable } = this.home;
    const scene = scenesById.get(id);
    this.publisher.setDiscovery(id, scene && describeScene(this.topics, scene, isServerReachable));
  }

  private publishEvent(id: string, { type, ...attributes }: DeviceEvent): void {
    const topic = this.topics.getStateTopic(id, buildEventEntity(type), 'state_topic');
    const payload = JSON.stringify({ event_type: type, ...attributes });
    this.publishMessage(topic, payload, { retain: false });
  }

  private async handleMessage(topic: string, payload: string, isRetained: boolean): Promise<void> {
    const { home, publisher, topics } = this;
    const id = topics.parseId(topic);
    if (topic === topics.birth) {
      if (payload === 'online' && !isRetained) publisher.publishAll();
    } else if (topic === topics.getConfigTopic(id)) {
      // Deleting one entity in Home Assistant clears the config of its whole device.
      if (payload === '') publisher.publishCurrentConfig(id);
      else if (isRetained) publisher.reconcileRetainedConfig(id, payload);
    } else if (!isRetained) {
      const command = publisher.discoveriesById.get(id)?.parsersByTopic.get(topic)?.(payload);
      if (command === undefined) return;
      this.broker.assertMessageIsRecent();
      await (home.scenesById.has(id) ? home.runScene(id) : home.sendCommand(id, command));
    }
  }
}
