import type { BoardContext } from '../board/board-context';
import type { Flash } from '../board/flash';
import { BOARD_MODELS } from '../models/models';
import { CHIP_IDS, IMAGE_HEAD_SIZE, readDescriptor, verifyImage } from './application-image';

const PARTITION_SIZE = 0x1e0000;
const RESUME_ALIGNMENT = 1024;
const FAULT_BYTE_COUNT = 20_000;
const ERROR_SUFFIX = '(errno=0: Invalid)';
const CONNECTION_LOSS = { status: 'failed', info: `OTA failed: ESP_FAIL ${ERROR_SUFFIX}` } as const;

interface AttemptFailure {
  status: 'failed' | 'rejected';
  info: string;
}

interface AttemptOptions {
  url: string;
  md5?: string;
  signal: AbortSignal;
  reportProgress: (info: string) => void;
  cutPower: () => void;
}

function checkDescriptor(head: Buffer, flash: Flash): AttemptFailure | undefined {
  const { firmware, model, application } = flash;
  const descriptor = readDescriptor(head);
  const rejectImage = (info: string) => ({ status: 'rejected', info }) as const;
  if (!descriptor) return { status: 'failed', info: 'Failed to read image description: ESP_FAIL' };
  if (descriptor.projectName !== (firmware.projectName ?? BOARD_MODELS[model].projectName)) {
    return rejectImage('Project Name mismatch');
  }
  if (firmware.checksImageVersion && descriptor.version === application.version) {
    return rejectImage('Same version received');
  }
  return descriptor.chipId === CHIP_IDS.esp32 ? undefined : rejectImage('Chip revision mismatch');
}

/** Appends `body` to the partition. */
async function receiveImage(
  { flash, clock, delays, updatePartition: partition }: BoardContext,
  body: AsyncIterable<Buffer>,
  options: AttemptOptions & { startOffset: number },
): Promise<AttemptFailure | undefined> {
  const { fault } = partition;
  const isFaulty = fault === 'dropDownload' || fault === 'losePower';
  const faultOffset = isFaulty ? options.startOffset + FAULT_BYTE_COUNT : Infinity;
  let offset = options.startOffset;
  let isChecked = false;
  for await (const data of body) {
    const chunk = data.subarray(0, faultOffset - offset);
    partition.chunks.push(chunk);
    offset += chunk.length;
    if (!isChecked && offset >= IMAGE_HEAD_SIZE) {
      const failure = checkDescriptor(Buffer.concat(partition.chunks, IMAGE_HEAD_SIZE), flash);
      if (failure) return failure;
      isChecked = true;
      options.reportProgress('Downloading Firmware Image');
    }
    if (offset > PARTITION_SIZE) {
      return { status: 'failed', info: `OTA failed: ESP_ERR_INVALID_SIZE ${ERROR_SUFFIX}` };
    }
    if (offset === faultOffset) {
      if (fault === 'losePower') {
        partition.fault = undefined;
        options.cutPower();
      }
      return CONNECTION_LOSS;
    }
    await clock.waitForDelay((chunk.length / 1024) * delays.downloadKibMs);
  }
  return undefined;
}

/** Downloads and verifies an image once, from where an attempt with the same `md5` has ended. */
export async function attemptDownload(
  context: BoardContext,
  options: AttemptOptions,
): Promise<AttemptFailure | Flash['application']> {
  const { url, md5, signal } = options;
  const { updatePartition: partition, flash } = context;
  const canResume = flash.firmware.retriesDownloads && md5 !== undefined && md5 === partition.md5;
  const keptBytes = Buffer.concat(canResume ? partition.chunks : []);
  const startOffset = keptBytes.length - (keptBytes.length % RESUME_ALIGNMENT);
  partition.md5 = md5;
  partition.chunks = [keptBytes.subarray(0, startOffset)];

  const body = await context.openDownload(url, { startOffset, signal }).catch(() => undefined);
  if (!body) return { status: 'failed', info: `OTA Begin failed: ESP_FAIL ${ERROR_SUFFIX}` };
  const failure = await receiveImage(context, body, { ...options, startOffset }).catch(
    () => CONNECTION_LOSS,
  );
  if (failure) return failure;

  options.reportProgress('Firmware Image download complete');
  const application = verifyImage(Buffer.concat(partition.chunks.splice(0)));
  return application ?? { status: 'failed', info: 'Image validation failed' };
}
