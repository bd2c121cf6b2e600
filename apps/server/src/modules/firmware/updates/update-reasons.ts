import type { UpdateEndReason, UpdateProgress, UpdateWaitReason } from '@sdc/contracts';

type UpdateReason = UpdateWaitReason | UpdateEndReason;

const TEXT_BY_REASON: Record<UpdateReason, string> = {
  approval_required: 'It starts when the owner approves it.',
  node_offline: 'The device is offline. The update starts when it reconnects.',
  other_update_running: 'It starts when the current update has finished.',
  revert_pending: 'A timer is running on the device. The update starts when it has ended.',
  outside_time_window: 'It starts in the hours that were set for updates.',
  canaries_pending: 'It starts when the first devices have shown that the update works.',
  queued: 'It starts shortly.',
  never_connected: 'This device has never connected. Set it up first.',
  node_revoked:
    "This device's certificate was revoked, so it can't connect. It needs a cable and a new setup.",
  updates_unsupported:
    "This device's firmware doesn't support updates. Flash a build with OTA enabled by cable once.",
  mqtt_download_required:
    "This device's firmware downloads updates over MQTT, which the server doesn't offer. Flash a build that uses HTTPS by cable once.",
  chip_mismatch: 'This firmware is for another chip. It needs a build for this board.',
  chip_revision_mismatch:
    'This firmware is for another revision of the chip. It needs a build for this board.',
  project_mismatch:
    'This firmware is from another project than the one on the device. It needs a build of the same project.',
  same_version: 'The device already runs this version. A new build needs a new version number.',
  lower_secure_version:
    'The device refuses firmware with a lower security version. It needs a newer build.',
  already_updating: 'The device is already installing this firmware in another rollout.',
  image_too_large: 'The firmware is too large for this board. It needs a smaller build.',
  image_invalid:
    "The device couldn't verify the firmware. If it uses secure boot, the build must be signed with its key.",
  no_response: "The device didn't react to the update. Switch it off and on, then retry.",
  download_unreachable:
    "The device couldn't start the download. Switch it off and on to free memory, then retry. If that fails, it can't reach the server's address or doesn't trust its certificate.",
  download_interrupted:
    'The download kept being interrupted. Check the power and the Wi-Fi signal where the device is, then retry.',
  rolled_back:
    "The new firmware didn't come online, so the device rolled back to the old one. Retry if the power or network failed; otherwise the firmware needs a fix.",
  not_restarted: "The firmware is installed, but the device didn't restart. Switch it off and on.",
  not_returned:
    "The device hasn't come back since the download. Switch it off and on. If it stays offline, it needs flashing by cable.",
  result_unconfirmed:
    "The device didn't confirm the update, so it may run either firmware. Check how it behaves, and retry if it is unchanged.",
  image_lacks_updates:
    "The new firmware runs but doesn't support updates, so the next restart may restore the old one. It needs a build with OTA enabled.",
  node_error: 'The device reported an error. Switch it off and on, then retry.',
  rollout_stopped: 'The rollout was stopped before this device was updated.',
  superseded: 'A newer rollout replaced this update.',
};

/** The same image would fail on the same node again. */
const PERMANENT_REASONS = new Set<UpdateEndReason | null>([
  'node_revoked',
  'updates_unsupported',
  'mqtt_download_required',
  'chip_mismatch',
  'chip_revision_mismatch',
  'project_mismatch',
  'same_version',
  'lower_secure_version',
  'already_updating',
  'image_too_large',
  'image_lacks_updates',
  'superseded',
]);

export function isPermanentReason(reason: UpdateEndReason | null): boolean {
  return PERMANENT_REASONS.has(reason);
}

export function getReasonText(reason: UpdateReason): string {
  return TEXT_BY_REASON[reason];
}

export function describeReason(
  reasonCode: UpdateReason | null,
): Pick<UpdateProgress, 'reason' | 'reasonCode'> {
  return { reasonCode, reason: reasonCode && getReasonText(reasonCode) };
}
