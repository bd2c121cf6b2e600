import type { ServerResponse } from 'node:http';
import { MINUTE_MS, type Timer } from '../../../platform/clock';
import type { Platform } from '../../../platform/platform';
import { ImageRepository } from '../images/images.repository';
import type { UpdateTracker } from '../updates/update-tracker';
import type { ByteRange } from './byte-range';
import type { JobReference } from './download-urls';

/** A connection holds one encrypted chunk at a time, however slowly the node reads. */
const CHUNK_SIZE = 32 * 1024;
/** Bounds the time for which downloads delay other work in an iteration of the event loop. */
const CHUNKS_PER_ITERATION = 4;
const PROGRESS_INTERVAL_MS = 1000;
/** The firmware waits for the rest of a body forever, and runs no schedule meanwhile. */
const STALL_TIMEOUT_MS = MINUTE_MS;

interface Download extends JobReference {
  response: ServerResponse;
  content: Buffer;
  /** The end of what the operating system has accepted. */
  offset: number;
  endOffset: number;
  recordedOffset: number | null;
  stallDurationMs: number;
}

interface SenderDependencies extends Pick<Platform, 'clock' | 'database' | 'logger'> {
  updateTracker: UpdateTracker;
}

/** Writes the bodies of this process's downloads in turn, and records their progress. */
export class DownloadSender {
  private readonly downloadsByNodeId = new Map<string, Download>();
  private readonly writableDownloads: Download[] = [];
  private isWriteScheduled = false;
  private progressTimer?: Timer;

  constructor(private readonly dependencies: SenderDependencies) {}

  start(): void {
    const { clock } = this.dependencies;
    this.progressTimer = clock.startInterval(PROGRESS_INTERVAL_MS, () => this.checkDownloads());
  }

  stop(): void {
    this.progressTimer?.cancel();
  }

  /** Closes the node's previous download, which the firmware has abandoned. */
  sendContent(job: JobReference, response: ServerResponse, content: Buffer, range: ByteRange) {
    if (response.destroyed) return;
    const { nodeId } = job;
    const download: Download = {
      ...job,
      response,
      content,
      offset: range.startOffset,
      endOffset: range.endOffset,
      recordedOffset: null,
      stallDurationMs: 0,
    };
    this.downloadsByNodeId.get(nodeId)?.response.destroy();
    this.downloadsByNodeId.set(nodeId, download);
    response.once('close', () => {
      if (this.downloadsByNodeId.get(nodeId) === download) this.downloadsByNodeId.delete(nodeId);
    });
    // The firmware waits only 5 s for the headers.
    response.flushHeaders();
    this.writableDownloads.push(download);
    this.scheduleWrites();
  }

  private scheduleWrites(): void {
    if (this.isWriteScheduled || this.writableDownloads.length === 0) return;
    this.isWriteScheduled = true;
    setImmediate(() => {
      this.isWriteScheduled = false;
      for (const download of this.writableDownloads.splice(0, CHUNKS_PER_ITERATION)) {
        this.writeChunk(download);
      }
      this.scheduleWrites();
    });
  }

  private writeChunk(download: Download): void {
    const { response, content, offset, endOffset } = download;
    const chunk = content.subarray(offset, Math.min(offset + CHUNK_SIZE, endOffset));
    response.write(chunk, (error) => {
      if (error || response.destroyed) return;
      download.offset += chunk.length;
      if (download.offset < endOffset) {
        // Continuing a download until its socket is full costs less than alternating among all.
        this.writableDownloads.unshift(download);
        this.scheduleWrites();
      } else {
        response.end();
        this.recordProgress(download);
      }
    });
  }

  private checkDownloads(): void {
    for (const download of this.downloadsByNodeId.values()) {
      download.stallDurationMs += PROGRESS_INTERVAL_MS;
      if (download.offset !== download.recordedOffset) this.recordProgress(download);
      else if (download.stallDurationMs >= STALL_TIMEOUT_MS) download.response.destroy();
    }
    this.closeDownloadsOfEndedJobs().catch((error: unknown) =>
      this.dependencies.logger.warn({ err: error }, 'The jobs of open downloads were not checked'),
    );
  }

  /** Any process can end a job, so the database is asked. */
  private async closeDownloadsOfEndedJobs(): Promise<void> {
    const downloads = [...this.downloadsByNodeId.values()];
    if (downloads.length === 0) return;
    const repository = new ImageRepository(this.dependencies.database);
    const images = await repository.listImagesOfRunningJobs(downloads.map(({ nodeId }) => nodeId));
    const runningJobIds = new Set(images.map(({ jobId }) => jobId));
    for (const { jobId, response } of downloads) {
      if (!runningJobIds.has(jobId) && !response.writableEnded) response.destroy();
    }
  }

  private recordProgress(download: Download): void {
    const { logger, updateTracker } = this.dependencies;
    const { nodeId, jobId, offset } = download;
    download.recordedOffset = offset;
    download.stallDurationMs = 0;
    updateTracker
      .recordSignal(nodeId, { type: 'download', jobId, sentByteCount: offset })
      .catch((error: unknown) => logger.warn({ err: error, nodeId }, 'Progress was not saved'));
  }
}
