import { useEffect, useState } from 'react';
import { t } from '../../../i18n';
import { useServices, type Permission, type PermissionStatus } from '../../../services';
import { describePermission, type Capability } from './permission-description';

interface PermissionProblem {
  title: string;
  message: string;
  button: { label: string; onPress: () => void } | null;
}

/** Shows the system prompt only if the user has not answered it yet. */
export async function requestAccessOnce(permission: Permission): Promise<PermissionStatus> {
  const status = await permission.getStatus();
  return status === 'undetermined' ? permission.requestAccess() : status;
}

/** Follows a capability's status, which is null until it is known. */
export function usePermission(
  capability: Capability,
  { shouldRequest }: { shouldRequest: boolean },
): { status: PermissionStatus | null; problem: PermissionProblem | null } {
  const { cameraPermission, transportPermissions } = useServices();
  const permission = capability === 'camera' ? cameraPermission : transportPermissions[capability];
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void (shouldRequest ? requestAccessOnce(permission) : permission.getStatus()).then(setStatus);
    return permission.subscribeToChanges(() => void permission.getStatus().then(setStatus));
  }, [permission, shouldRequest]);

  if (status === null || status === 'available') return { status, problem: null };

  const canOpenSettings = permission.openSettings !== null;
  const { action, ...texts } = describePermission(capability, status, { canOpenSettings });
  const handlerByAction = {
    allow: () => void permission.requestAccess().then(setStatus),
    openSettings: () => void permission.openSettings?.(status),
  };
  const button = action && {
    label: t(`provisioning.permissions.${action}`),
    onPress: handlerByAction[action],
  };
  return { status, problem: { ...texts, button } };
}
