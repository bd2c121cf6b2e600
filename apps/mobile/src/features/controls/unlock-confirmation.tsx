import {
  getLockDirection,
  PARAM_TYPES,
  readLockState,
  type Device,
  type Param,
  type ParamValue,
} from '@sdc/contracts';
import { t } from '../../i18n';
import { ConfirmationDialog } from '../../ui';

const UNLOCK_NAME_PATTERN = /\block|unlock|open|latch|release|bolt|buzz/i;

/** Firmware may also operate its lock through a second param, such as Power or an Open button. */
export function canWriteUnlock(device: Device, param: Param, value: ParamValue): boolean {
  const lockDirection = getLockDirection(device, param);
  if (lockDirection) return readLockState(lockDirection, value) !== 'locked';
  const isLock = device.kind === 'lock' || (device.kind === 'other' && device.icon === 'lock');
  return (
    isLock &&
    (param.dataType === 'bool' || param.uiType === 'dropdown') &&
    (param.type === PARAM_TYPES.power ||
      param.name === device.declaredPrimaryParam ||
      [param.name, value].some(
        (text) => typeof text === 'string' && UNLOCK_NAME_PATTERN.test(text),
      ))
  );
}

interface UnlockDialogProps {
  device: Device;
  param: Param;
  onConfirm: () => void;
  onClose: () => void;
}

export function UnlockDialog({ device, param, ...dialogProps }: UnlockDialogProps) {
  const key = getLockDirection(device, param) ? 'unlock' : 'possibleUnlock';
  const names = { name: device.displayName, label: param.label };
  return (
    <ConfirmationDialog
      {...dialogProps}
      isDestructive
      title={t(`controls.${key}.title`, names)}
      message={t(`controls.${key}.message`, names)}
      confirmLabel={t(`controls.${key}.confirm`)}
    />
  );
}
