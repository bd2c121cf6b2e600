import type { IPublishPacket } from 'mqtt-packet';
import type { NodeAlertService } from '../modules/alerts';
import type { SampleRecorder } from '../modules/history';
import type { AssociationService } from '../modules/nodes';
import type { Report, ReportedState, ReportService } from '../modules/state';
import { MINUTE_MS } from '../platform/clock';
import type { Platform } from '../platform/platform';
import type { CompletionCallback } from '../platform/tasks/batch-queue';
import { computeFingerprint } from './duplicate-filter';
import type { ErasureLink } from './erasure-link';
import { parseAlert } from './payloads/alert-payload';
import { parseConfig } from './payloads/config-payload';
import { decodePayload, InvalidPayloadError } from './payloads/firmware-json';
import { parseMapping } from './payloads/mapping-payload';
import { parseNodeReport } from './payloads/params-payload';
import { parseTimeSeries } from './payloads/time-series-payload';
import { parseUpdateStatus } from './payloads/update-payloads';
import type { MessageKind } from './topics';
import type { UpdateLink } from './update-link';

/** Keeps a node that sends only invalid payloads from filling the log. */
const LOG_INTERVAL_MS = MINUTE_MS;

export interface ProcessorDependencies extends Pick<Platform, 'clock' | 'logger'> {
  reportService: ReportService;
  sampleRecorder: SampleRecorder;
  associationService: AssociationService;
  nodeAlertService: NodeAlertService;
}

/** Translates the messages of one node and passes them to the modules. */
export class MessageProcessor {
  private lastLogTimeMs = 0;

  constructor(
    private readonly state: ReportedState,
    private readonly updateLink: UpdateLink,
    private readonly erasureLink: ErasureLink,
    private readonly dependencies: ProcessorDependencies,
  ) {}

  /** Calls `callback` without an error once the message is committed or dropped as invalid. */
  processMessage(kind: MessageKind, packet: IPublishPacket, callback: CompletionCallback): void {
    try {
      if (kind === 'report' || kind === 'bootReport') {
        // Reports are most of the traffic, so their path creates no promise.
        const values = parseNodeReport(decodePayload(packet.payload), this.state.config);
        this.submitReport({ values, isBootReport: kind === 'bootReport' }, callback);
      } else if (kind === 'ignored') {
        callback();
      } else {
        this.settleMessage(kind, this.processPacket(kind, packet), callback);
      }
    } catch (error) {
      callback(this.handleFailure(kind, error));
    }
  }

  private submitReport(report: Report, callback: CompletionCallback): void {
    const { reportService } = this.dependencies;
    this.erasureLink.filterReport(report);
    const signal = this.updateLink.readSignal(report);
    if (signal === null) {
      reportService.submitReport(this.state, report, callback);
      return;
    }
    reportService.submitReport(this.state, report, (error) => {
      if (error) callback(error);
      else this.settleMessage('report', this.updateLink.recordSignal(signal), callback);
    });
  }

  private settleMessage(
    kind: MessageKind,
    task: Promise<void>,
    callback: CompletionCallback,
  ): void {
    task.then(
      () => callback(),
      (error: unknown) => callback(this.handleFailure(kind, error)),
    );
  }

  private async processPacket(
    kind: Exclude<MessageKind, 'report' | 'bootReport' | 'ignored'>,
    packet: IPublishPacket,
  ) {
    const { reportService, sampleRecorder, associationService, nodeAlertService } =
      this.dependencies;
    const { nodeId, config } = this.state;
    const text = decodePayload(packet.payload);
    switch (kind) {
      case 'config':
        await reportService.replaceConfig(this.state, parseConfig(text));
        return this.updateLink.handleConfig();
      case 'updateFetch':
        return this.updateLink.recordSignal({ type: 'idle' });
      case 'updateStatus':
        return this.updateLink.recordSignal(parseUpdateStatus(text));
      case 'timeSeries':
        return sampleRecorder.recordTimeSeries(this.state, parseTimeSeries(text, config));
      case 'mapping': {
        const mapping = parseMapping(text, nodeId);
        return mapping.type === 'factoryReset'
          ? associationService.handleFactoryReset(nodeId)
          : associationService.handleSecretReport(nodeId, mapping);
      }
      case 'alert':
        return nodeAlertService.sendFirmwareAlert({
          nodeId,
          content: parseAlert(text, config),
          fingerprint: computeFingerprint(packet),
          isRetransmission: packet.dup,
        });
    }
  }

  /** Returns the error that closes the connection, or undefined if the message is to be dropped. */
  private handleFailure(kind: MessageKind, error: unknown): Error | undefined {
    const { clock, logger } = this.dependencies;
    const { nodeId } = this.state;
    if (!(error instanceof InvalidPayloadError)) {
      return new Error(`Message was not processed: kind=${kind}`, { cause: error });
    }
    if (clock.getTimeMs() - this.lastLogTimeMs >= LOG_INTERVAL_MS) {
      this.lastLogTimeMs = clock.getTimeMs();
      logger.warn({ nodeId, kind, reason: error.message }, 'Invalid message was dropped');
    }
    return undefined;
  }
}
