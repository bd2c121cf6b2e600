import { PARAM_TYPES } from '@sdc/contracts';
import type { UpdateOffer, UpdateSignal, UpdateTracker } from '../modules/firmware';
import type { Report, ReportedState } from '../modules/state';
import { serializeWrites } from './payloads/params-payload';
import { interpretStatus, serializeOffer } from './payloads/update-payloads';
import type { NodeTopics } from './topics';

interface UpdateLinkOptions {
  state: ReportedState;
  topics: NodeTopics;
  updateTracker: UpdateTracker;
  sendMessage: (payload: string, topic: string) => void;
}

/** The firmware update traffic of one connection, in topics mode and in params mode. */
export class UpdateLink {
  private readonly isSubscribedByMode = { topics: false, params: false };
  /** A node that reconnects at once stays online, so an offer can precede its subscription. */
  private heldOffer?: UpdateOffer;
  private hasReceivedConfig = false;
  /** Params mode reports the text of a step before its status. */
  private info = '';

  constructor(private readonly options: UpdateLinkOptions) {}

  sendOffer(offer: UpdateOffer): void {
    const { state, topics, sendMessage } = this.options;
    const { updateUrlParam } = state.config;
    this.heldOffer = this.isSubscribedByMode[offer.mode] ? undefined : offer;
    if (this.heldOffer) return;
    if (offer.mode === 'topics') {
      sendMessage(serializeOffer(offer), topics.offerTopic);
    } else if (updateUrlParam) {
      sendMessage(serializeWrites([{ ...updateUrlParam, value: offer.url }]), topics.writeTopic);
    }
  }

  /** Call it after the SUBACK of `topicFilters`. */
  handleSubscriptions(topicFilters: string[]): void {
    const { offerTopic, writeTopic } = this.options.topics;
    this.isSubscribedByMode.topics ||= topicFilters.includes(offerTopic);
    this.isSubscribedByMode.params ||= topicFilters.includes(writeTopic);
    if (this.heldOffer) this.sendOffer(this.heldOffer);
  }

  /** The firmware sends its config once per boot, unless the application repeats it. */
  async handleConfig(): Promise<void> {
    if (this.hasReceivedConfig) return;
    this.hasReceivedConfig = true;
    await this.recordSignal({ type: 'boot' });
  }

  /** Returns the status of params mode that a report holds, or null. */
  readSignal({ values, isBootReport }: Report): UpdateSignal | null {
    const { updateUrlParam, devices } = this.options.state.config;
    const serviceValues = updateUrlParam && values[updateUrlParam.deviceName];
    if (!serviceValues) return null;
    let status = '';
    for (const { definition } of devices.get(updateUrlParam.deviceName)?.params.values() ?? []) {
      const value = serviceValues[definition.name];
      if (typeof value !== 'string') continue;
      if (definition.type === PARAM_TYPES.updateInfo) this.info = value;
      if (definition.type === PARAM_TYPES.updateStatus) status = value;
    }
    if (status === '') return isBootReport ? { type: 'idle' } : null;
    const signal = interpretStatus(status, this.info);
    this.info = '';
    return signal;
  }

  recordSignal(signal: UpdateSignal): Promise<void> {
    return this.options.updateTracker.recordSignal(this.options.state.nodeId, signal);
  }
}
