import type { BoardContext } from '../board/board-context';
import type { NodeCredentials } from '../board/flash';
import type { RainMakerNode } from '../node/rainmaker-node';
import type { FirmwareUpdater } from '../update/firmware-updater';
import { MqttClient } from './mqtt-client';
import { PublishBudget } from './publish-budget';
import { formatBasicIngestTopic, formatTopic, type TopicSuffix } from './topics';

export interface UserMapping {
  userId: string;
  secretKey: string;
}

const RESET_MAPPING: UserMapping = { userId: 'esp-rmaker', secretKey: 'failed' };
const MAX_MAPPING_BYTES = 199;
/** A TLV request for pending commands. */
const COMMAND_POLL = Buffer.of(1, 0, 3, 1, 0, 5, 2, 0, 0);

/** The firmware's MQTT traffic during one boot. */
export class CloudSession {
  readonly client: MqttClient;
  unacknowledgedCount = 0;
  private readonly nodeId: string;
  private readonly budget: PublishBudget;
  private hasReportedConfig = false;

  constructor(
    private readonly context: BoardContext,
    private readonly node: RainMakerNode,
    private readonly updater: FirmwareUpdater,
    credentials: NodeCredentials,
    private readonly pendingMapping: UserMapping | undefined,
  ) {
    this.nodeId = credentials.nodeId;
    this.budget = new PublishBudget(context.clock);
    this.client = new MqttClient({
      clientId: this.nodeId,
      clock: context.clock,
      reconnectDelayMs: context.delays.mqttReconnectMs,
      openSocket: () => context.openSocket(credentials),
      onConnect: () => this.handleConnect(),
      onMessage: (topic, payload) => {
        if (topic === formatTopic(this.nodeId, 'params/remote')) node.applyWrite(payload);
        if (topic === formatTopic(this.nodeId, 'otaurl')) updater.handleOffer(payload);
      },
    });
    this.client.subscribeToTopic(formatTopic(this.nodeId, 'to-node'));
  }

  publishMessage(suffix: TopicSuffix, payload: string | Buffer, onAcknowledged?: () => void): void {
    if (!this.budget.takeToken()) return;
    const topic = this.context.flash.firmware.usesBasicIngest
      ? formatBasicIngestTopic(this.nodeId, suffix)
      : formatTopic(this.nodeId, suffix);
    this.unacknowledgedCount++;
    this.client.publishMessage(topic, payload, () => {
      this.unacknowledgedCount--;
      onAcknowledged?.();
    });
  }

  reportFactoryReset(): void {
    this.publishMapping(RESET_MAPPING, { isReset: true });
  }

  /** A reconnect repeats only the poll: the config and the values are sent once per boot. */
  private handleConnect(): void {
    if (!this.hasReportedConfig) this.updater.handleFirstConnection();
    this.publishMessage('from-node', COMMAND_POLL);
    if (this.hasReportedConfig) return;
    this.hasReportedConfig = true;
    this.node.reportConfig(this.nodeId);

    const { firmware, nvs } = this.context.flash;
    // Only secret key builds store the user id, so only they report a reset that was made offline.
    const hasLostUser = firmware.associationMethod === 'secret' && nvs.userId === undefined;
    const mapping = this.pendingMapping ?? (hasLostUser ? RESET_MAPPING : undefined);
    if (mapping && mapping.userId !== nvs.userId) {
      this.publishMapping(mapping, { isReset: true }, () => {
        nvs.userId = mapping.userId;
        this.startParamService();
      });
      return;
    }
    this.startParamService();
    if (mapping) this.publishMapping(mapping, { isReset: false });
  }

  private startParamService(): void {
    this.client.subscribeToTopic(formatTopic(this.nodeId, 'params/remote'));
    this.node.reportInitialState();
    if (['params', 'none'].includes(this.context.flash.firmware.updateMode)) return;
    this.client.subscribeToTopic(formatTopic(this.nodeId, 'otaurl'));
    this.updater.scheduleFetch();
  }

  private publishMapping(
    { userId, secretKey }: UserMapping,
    { isReset }: { isReset: boolean },
    onAcknowledged?: () => void,
  ): void {
    const report = JSON.stringify({
      node_id: this.nodeId,
      user_id: userId,
      secret_key: secretKey,
      reset: isReset || undefined,
    });
    const payload = Buffer.from(report).subarray(0, MAX_MAPPING_BYTES);
    this.publishMessage('user/mapping', payload, onAcknowledged);
  }
}
