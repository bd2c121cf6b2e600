import { LRUCache } from 'lru-cache';
import type { Database } from '../../../platform/database/database';
import { splitByByteCount } from '../../../platform/json-chunks';
import type { NodeEvents } from '../node-events';
import type { NodeTransactionRunner } from '../node-transaction';
import { EMPTY_NODE_CONFIG, type NodeConfig } from './node-config';
import { NodeConfigRepository } from './node-configs.repository';

const MAX_CACHED_DOCUMENT_LENGTH = 16 * 1024 * 1024;

/** A config together with the text that the node sent. */
export interface ParsedConfig {
  config: NodeConfig & { hash: string };
  document: string;
}

export type ConfigParser = (document: string) => ParsedConfig;

interface ConfigReference {
  nodeId: string;
  configHash: string | null;
}

interface NodeConfigDependencies {
  database: Database;
  events: NodeEvents;
  nodeTransactionRunner: NodeTransactionRunner;
  parseConfig: ConfigParser;
}

/** Stores configs as sent and caches their parsed form by content hash, which cannot go stale. */
export class NodeConfigService {
  private readonly configsByHash = new LRUCache<string, NodeConfig>({
    maxSize: MAX_CACHED_DOCUMENT_LENGTH,
  });

  constructor(private readonly dependencies: NodeConfigDependencies) {}

  /** Adds to each row the config that it references. */
  async attachConfigs<Row extends ConfigReference>(
    rows: Row[],
    database = this.dependencies.database,
  ): Promise<(Row & { config: NodeConfig })[]> {
    const { parseConfig } = this.dependencies;
    const cachedConfigs = rows.map(({ configHash }) => this.findCachedConfig(configHash));
    const uncachedNodeIds = rows.flatMap((row, index) => (cachedConfigs[index] ? [] : row.nodeId));
    const loadedConfigs = new Map<string, NodeConfig>();
    if (uncachedNodeIds.length > 0) {
      const documents = await new NodeConfigRepository(database).listDocuments(uncachedNodeIds);
      for (const { nodeId, configHash, document } of documents) {
        const config = this.configsByHash.get(configHash);
        loadedConfigs.set(nodeId, config ?? this.cacheConfig(parseConfig(document)));
      }
    }
    return rows.map((row, index) => ({
      ...row,
      config: cachedConfigs[index] ?? loadedConfigs.get(row.nodeId) ?? EMPTY_NODE_CONFIG,
    }));
  }

  async loadConfig({ nodeId, configHash }: ConfigReference): Promise<NodeConfig> {
    const cachedConfig = this.findCachedConfig(configHash);
    if (cachedConfig) return cachedConfig;
    const [row] = await this.attachConfigs([{ nodeId, configHash }]);
    return row?.config ?? EMPTY_NODE_CONFIG;
  }

  /** Splits `nodeIds`, in order, into batches that take a few milliseconds to load and serialize. */
  async splitIntoBatches(nodeIds: string[]): Promise<string[][]> {
    if (nodeIds.length <= 1) return [nodeIds];
    const rows = await new NodeConfigRepository(this.dependencies.database).listNodeSizes(nodeIds);
    const byteCounts = new Map(rows.map(({ nodeId, byteCount }) => [nodeId, byteCount]));
    return splitByByteCount(nodeIds.map((id) => ({ id, byteCount: byteCounts.get(id) ?? 0 })));
  }

  /** Replaces the config of a node, and returns the instance that all equal nodes share. */
  async saveConfig(nodeId: string, parsedConfig: ParsedConfig): Promise<NodeConfig> {
    const { config, document } = parsedConfig;
    const { events, nodeTransactionRunner } = this.dependencies;
    await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      await nodeTransaction.lockNodes([nodeId]);
      const repository = new NodeConfigRepository(nodeTransaction.transaction);
      await repository.saveDocument({ nodeId, configHash: config.hash, document });
      await events.configReplaced.runHandlers(nodeTransaction, nodeId, config);
      nodeTransaction.markNodesChanged([nodeId]);
    });
    return this.configsByHash.get(config.hash) ?? this.cacheConfig(parsedConfig);
  }

  private findCachedConfig(configHash: string | null): NodeConfig | undefined {
    return configHash === null ? EMPTY_NODE_CONFIG : this.configsByHash.get(configHash);
  }

  private cacheConfig({ config, document }: ParsedConfig): NodeConfig {
    this.configsByHash.set(config.hash, config, { size: document.length });
    return config;
  }
}
