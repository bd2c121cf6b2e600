import { z } from 'zod';
import type { BoardContext } from '../board/board-context';
import type { TopicSuffix } from '../mqtt/topics';
import type { DeviceDefinition } from '../node/definitions';
import { applicationDefectSchema } from './application-image';
import { attemptDownload } from './download-attempt';

const MAX_STATUS_BYTES = 199;
const MAX_ATTEMPT_COUNT = 3;
const FETCH_DELAY_MS = 5000;
const REFETCH_DELAY_MS = 5 * 60_000;
const ROLLBACK_TIMEOUT_MS = 90_000;
const SUCCESS_INFO = 'OTA Upgrade finished and verified successfully';

const offerSchema = z.object({
  ota_job_id: z.string(),
  url: z.string(),
  file_md5: z.string().optional(),
});

interface UpdaterActions {
  publishMessage: (suffix: TopicSuffix, payload: string | Buffer) => void;
  scheduleReboot: () => void;
  resetProcessor: () => void;
  cutPower: () => void;
}

/** The firmware's OTA component during one boot, in topics mode or params mode. */
export class FirmwareUpdater {
  private readonly halt = new AbortController();
  private jobId?: string;
  private isBusy = false;

  constructor(
    private readonly context: BoardContext,
    private readonly actions: UpdaterActions,
  ) {
    const { flash, clock } = context;
    this.jobId = flash.update?.jobId;
    if (flash.update?.state !== 'unverified') return;
    clock.setTimer(ROLLBACK_TIMEOUT_MS, () => {
      if (flash.update?.state === 'unverified') actions.resetProcessor();
    });
  }

  haltUpdate(): void {
    this.halt.abort();
  }

  /** In params mode, a success is in the boot report, and a rollback is never reported. */
  createServices(): DeviceDefinition[] {
    const { firmware, update } = this.context.flash;
    const isNew = update?.state === 'unverified';
    const defineParam = (name: string, property: 'read' | 'write', initialValue: string) => ({
      name,
      type: `esp.param.ota_${name.toLowerCase()}`,
      dataType: 'string' as const,
      properties: [property],
      initialValue,
    });
    const service: DeviceDefinition = {
      name: 'OTA',
      type: 'esp.service.ota',
      params: [
        defineParam('Status', 'read', isNew ? 'success' : ''),
        defineParam('Info', 'read', isNew ? SUCCESS_INFO : ''),
        defineParam('URL', 'write', ''),
      ],
      handleWrite: ({ value }) => void this.installUpdate(String(value)),
    };
    return firmware.updateMode === 'params' ? [service] : [];
  }

  handleFirstConnection(): void {
    const { flash } = this.context;
    const state = flash.update?.state;
    flash.update = undefined;
    if (flash.firmware.updateMode === 'params') return;
    if (state === 'unverified') this.reportStatus('success', SUCCESS_INFO);
    if (state === 'rolledBack') this.reportStatus('rejected', 'Firmware rolled back');
  }

  scheduleFetch(delayMs = FETCH_DELAY_MS): void {
    const { flash, clock } = this.context;
    const request = { node_id: flash.credentials?.nodeId, fw_version: flash.application.version };
    clock.setTimer(delayMs, () => this.actions.publishMessage('otafetch', JSON.stringify(request)));
  }

  handleOffer(payload: string): void {
    if (this.isBusy) return;
    const offer = offerSchema.parse(JSON.parse(payload));
    this.jobId = offer.ota_job_id;
    if (this.context.flash.firmware.updateMode === 'mqtt') {
      this.reportStatus('failed', 'Aborted. Stream ID not found in JSON');
    } else {
      void this.installUpdate(offer.url, offer.file_md5);
    }
  }

  private async installUpdate(url: string, md5?: string): Promise<void> {
    if (this.isBusy) return;
    const { flash, updatePartition } = this.context;
    const { retriesDownloads, hasRollback, guardsInstalledImage, updateMode } = flash.firmware;
    this.isBusy = true;
    // The download overwrites an image that waits for the reboot.
    flash.update = undefined;

    for (let number = 1; number <= (retriesDownloads ? MAX_ATTEMPT_COUNT : 1); number++) {
      const attempt = `${number}/${MAX_ATTEMPT_COUNT}`;
      const startInfo = `Starting OTA Upgrade${retriesDownloads ? ` (HTTPS attempt ${attempt})` : ''}`;
      this.reportStatus('in-progress', startInfo, { isFirst: number === 1 });
      const result = await attemptDownload(this.context, {
        url,
        md5,
        signal: this.halt.signal,
        reportProgress: (info) => this.reportStatus('in-progress', info),
        cutPower: this.actions.cutPower,
      });
      if (this.halt.signal.aborted) return;

      if ('version' in result) {
        result.defect ??= applicationDefectSchema.safeParse(updatePartition.fault).data;
        flash.update = { state: 'installed', jobId: this.jobId, otherApplication: result };
        const suffix = retriesDownloads
          ? ` (after ${number} HTTPS attempt${number > 1 ? 's' : ''})`
          : '';
        if (hasRollback) this.reportStatus('in-progress', `Rebooting into new firmware${suffix}`);
        else this.reportStatus('success', `OTA Upgrade finished successfully${suffix}`);
        this.actions.scheduleReboot();
        this.isBusy = guardsInstalledImage;
        return;
      }
      const { status, info } = result;
      if (status === 'rejected' || !retriesDownloads) {
        this.reportStatus(status, info);
        if (status === 'failed') this.reportStatus(status, 'Image validation failed');
        break;
      }
      this.reportStatus(status, `OTA Attempt ${attempt} failed: ${info}`);
      if (number === MAX_ATTEMPT_COUNT && updateMode === 'topics')
        this.scheduleFetch(REFETCH_DELAY_MS);
    }
    this.isBusy = false;
  }

  private reportStatus(status: string, info: string, { isFirst = false } = {}): void {
    const { flash, clock, updatePartition } = this.context;
    const { publishMessage } = this.actions;
    if (this.halt.signal.aborted || updatePartition.fault === 'loseStatuses') return;
    if (flash.firmware.updateMode === 'params') {
      const infoReport = JSON.stringify({ OTA: { Info: info } });
      // The handler of the write formats its empty report into the same buffer.
      publishMessage('params/local', isFirst ? `{}\0${infoReport.slice(3)}` : infoReport);
      publishMessage('params/local', JSON.stringify({ OTA: { Status: status } }));
      return;
    }
    const ts = flash.firmware.retriesDownloads ? clock.getEpochSeconds() : undefined;
    const report = JSON.stringify({ ota_job_id: this.jobId, status, additional_info: info, ts });
    publishMessage('otastatus', Buffer.from(report).subarray(0, MAX_STATUS_BYTES));
  }
}
