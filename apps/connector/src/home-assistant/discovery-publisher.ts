import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { Discovery, DiscoveryConfig } from './discovery';
import type { Topics } from './topics';

const configSchema = z.looseObject({
  components: z.record(z.string(), z.looseObject({ platform: z.string() })),
});

/** Keeps the broker's retained messages equal to the current discoveries. */
export class DiscoveryPublisher {
  readonly discoveriesById = new Map<string, Discovery>();

  constructor(
    private readonly topics: Topics,
    private readonly publishRetained: (topic: string, payload: string) => void,
  ) {}

  /** Publishes what has changed. An undefined `discovery` removes the device. */
  setDiscovery(id: string, discovery: Discovery | undefined): void {
    const previous = this.discoveriesById.get(id);
    if (discovery) this.discoveriesById.set(id, discovery);
    else this.discoveriesById.delete(id);

    const hasNewConfig = !isDeepStrictEqual(previous?.config, discovery?.config);
    if (hasNewConfig) {
      if (previous) this.removeObsoleteParts(id, previous.config);
      this.publishCurrentConfig(id);
    }
    // A new config resets a light's colour mode, and may admit a state that the old one refused.
    const knownPayloads = hasNewConfig ? undefined : previous?.payloadsByTopic;
    for (const [topic, payload] of discovery?.payloadsByTopic ?? []) {
      if (knownPayloads?.get(topic) !== payload) this.publishRetained(topic, payload);
    }
  }

  publishAll(): void {
    for (const [id, { payloadsByTopic }] of this.discoveriesById) {
      this.publishCurrentConfig(id);
      for (const [topic, payload] of payloadsByTopic) this.publishRetained(topic, payload);
    }
    this.publishRetained(this.topics.connectorStatus, 'online');
  }

  publishCurrentConfig(id: string): void {
    const config = this.discoveriesById.get(id)?.config;
    if (config) this.publishRetained(this.topics.getConfigTopic(id), JSON.stringify(config));
  }

  /** Removes what a config from an earlier connection has in excess of the current one. */
  reconcileRetainedConfig(id: string, payload: string): void {
    const hasRemovedParts = this.removeObsoleteParts(id, configSchema.parse(JSON.parse(payload)));
    if (hasRemovedParts) this.publishCurrentConfig(id);
  }

  /** Returns true if it has overwritten the retained config. */
  private removeObsoleteParts(id: string, { components }: DiscoveryConfig): boolean {
    const { topics } = this;
    const { config, payloadsByTopic } = this.discoveriesById.get(id) ?? {};
    const obsoleteEntries = Object.entries(components).filter(([key]) => !config?.components[key]);
    if (config === undefined) {
      this.publishRetained(topics.getConfigTopic(id), '');
      this.publishRetained(topics.getStatusTopic(id), '');
    } else if (obsoleteEntries.length > 0) {
      // Home Assistant keeps an omitted component, and removes one that has only its platform.
      const removals = obsoleteEntries.map(([key, { platform }]) => [key, { platform }] as const);
      const allComponents = { ...config.components, ...Object.fromEntries(removals) };
      const payload = JSON.stringify({ ...config, components: allComponents });
      this.publishRetained(topics.getConfigTopic(id), payload);
    }

    for (const option of obsoleteEntries.flatMap(([, component]) => Object.values(component))) {
      if (topics.isStateTopic(id, option) && !payloadsByTopic?.has(option)) {
        this.publishRetained(option, '');
      }
    }
    return obsoleteEntries.length > 0;
  }
}
