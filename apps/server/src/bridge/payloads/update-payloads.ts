import type { UpdateEndReason } from '@sdc/contracts';
import { z } from 'zod';
import type { UpdateOffer, UpdateSignal } from '../../modules/firmware';
import { InvalidPayloadError, parseFirmwareJson } from './firmware-json';

const MAX_MESSAGE_LENGTH = 200;
const ATTEMPT_PATTERN = /^OTA Attempt (\d+)\/(\d+) failed/i;
/** The first match decides. The texts differ between RainMaker versions. */
const REASON_PATTERNS: [RegExp, UpdateEndReason][] = [
  [/rolled back|MQTT did not connect/i, 'rolled_back'],
  [/stream id not found/i, 'mqtt_download_required'],
  [/project name/i, 'project_mismatch'],
  [/same version/i, 'same_version'],
  [/secure version/i, 'lower_secure_version'],
  [/chip revision/i, 'chip_revision_mismatch'],
  [/INVALID_SIZE/, 'image_too_large'],
  [/validation failed|VALIDATE_FAILED/i, 'image_invalid'],
  [/begin failed/i, 'download_unreachable'],
  // The server has verified the descriptor, so the node failed to receive it.
  [/ESP_FAIL|image de[sc]+ription|data was not received/i, 'download_interrupted'],
];

const statusSchema = z.object({
  ota_job_id: z.string(),
  status: z.string(),
  additional_info: z.string().catch(''),
});

export function serializeOffer({ jobId, url, version, size, md5 }: UpdateOffer): string {
  return JSON.stringify({
    ota_job_id: jobId,
    url,
    fw_version: version,
    file_size: size,
    file_md5: md5,
  });
}

/** Translates a status of either mode. Returns null for an unknown one. */
export function interpretStatus(status: string, info: string): UpdateSignal | null {
  switch (status) {
    case 'in-progress':
      return { type: /^Rebooting/i.test(info) ? 'installation' : 'progress' };
    case 'delayed':
      return { type: 'delay' };
    case 'success':
      return { type: 'success' };
    case 'failed':
    case 'rejected': {
      const message = Array.from(info.slice(0, 2 * MAX_MESSAGE_LENGTH))
        .slice(0, MAX_MESSAGE_LENGTH)
        .join('');
      const [, attemptNumber, attemptCount] = ATTEMPT_PATTERN.exec(message) ?? [];
      const reason =
        REASON_PATTERNS.find(([pattern]) => pattern.test(message))?.[1] ?? 'node_error';
      return { type: 'failure', reason, message, isFinal: attemptNumber === attemptCount };
    }
    default:
      return null;
  }
}

export function parseUpdateStatus(text: string): UpdateSignal {
  const { data } = statusSchema.safeParse(parseFirmwareJson(text));
  const signal = data && interpretStatus(data.status, data.additional_info);
  if (!signal) throw new InvalidPayloadError('Update status needs ota_job_id and a known status');
  return { ...signal, jobId: data.ota_job_id };
}
