import type { Rollout, UpdateEndReason, UpdateStatus, UpdateTimeWindow } from '@sdc/contracts';
import type { Generated } from 'kysely';

interface FirmwareImagesTable {
  id: string;
  label: string;
  sha256: string;
  /** Firmware resumes a download only if the offers have the same MD5. */
  md5: string;
  size: number;
  chip: string;
  projectName: string;
  version: string;
  isArduino: boolean;
  createdAt: Date;
  /** Null once the image is deleted. The row remains for its rollouts. */
  content: Buffer | null;
}

interface RolloutsTable extends Pick<
  Rollout,
  | 'id'
  | 'imageId'
  | 'canaryCount'
  | 'observationSeconds'
  | 'maxFailureCount'
  | 'maxDownloadCount'
  | 'requiresApproval'
  | 'releaseNotes'
  | 'status'
  | 'stopReason'
> {
  sequenceNumber: Generated<number>;
  idempotencyKey: string | null;
  timeWindow: UpdateTimeWindow | null;
  creatorId: string | null;
  createdAt: Date;
  canariesPassedAt: Date | null;
}

/** The progress of an update since its first offer. */
export interface UpdateJob {
  /** The `ota_job_id` of its offers. */
  id: string;
  mode: 'topics' | 'params';
  /** `verifying`: the node has restarted, and has not yet shown which firmware it runs. */
  stage: 'offered' | 'delayed' | 'downloading' | 'restarting' | 'verifying';
  offerCount: number;
  /** The start of the connection that got the latest offer. */
  connectedAtMs: number | null;
  sentByteCount: number;
  /** The furthest step that the node has reported since the latest offer. */
  confirmation: 'none' | 'installed' | 'success';
  nodeMessage: string | null;
  previousVersion: string;
}

interface FirmwareUpdatesTable {
  id: Generated<number>;
  rolloutId: string;
  nodeId: string;
  status: UpdateStatus;
  reason: UpdateEndReason | null;
  isCanary: Generated<boolean>;
  /** The failure counts towards `maxFailureCount`, until an administrator retries the rollout. */
  isCountedFailure: Generated<boolean>;
  /** An approval ends with the ownership in which it was given. */
  approvedOwnershipId: number | null;
  isDismissed: Generated<boolean>;
  job: UpdateJob | null;
  startedAt: Date | null;
  changedAt: Date;
}

/** The nodes that have subscribed to update offers, which their config does not show. */
interface FirmwareSubscriptionsTable {
  nodeId: string;
  /** The start of the latest connection that subscribed. Null for a node that preceded the table. */
  connectedAt: Date | null;
}

export interface FirmwareTables {
  firmwareImages: FirmwareImagesTable;
  rollouts: RolloutsTable;
  firmwareUpdates: FirmwareUpdatesTable;
  firmwareSubscriptions: FirmwareSubscriptionsTable;
}
