import type { TransportType } from '@sdc/provisioning';
import { t } from '../../../i18n';
import type { PermissionStatus } from '../../../services';

export type Capability = 'camera' | TransportType;

interface PermissionDescription {
  title: string;
  /** Why the capability is needed, how to get it, and what works without it. */
  message: string;
  action: 'allow' | 'openSettings' | null;
}

export function describePermission(
  capability: Capability,
  status: Exclude<PermissionStatus, 'available'>,
  { canOpenSettings }: { canOpenSettings: boolean },
): PermissionDescription {
  const purpose = t(`provisioning.permissions.${capability}.purpose`);
  const alternative = t(`provisioning.permissions.${capability}.alternative`);
  const settingsAction = canOpenSettings ? 'openSettings' : null;

  switch (status) {
    case 'undetermined':
    case 'denied':
      return {
        title: t(`provisioning.permissions.${capability}.denied`),
        message: `${purpose} ${alternative}`,
        action: 'allow',
      };
    case 'blocked': {
      const remedy = canOpenSettings
        ? t('provisioning.permissions.allowInSettings')
        : t('provisioning.permissions.allowInBrowser');
      return {
        title: t(`provisioning.permissions.${capability}.blocked`),
        message: `${purpose} ${remedy} ${alternative}`,
        action: settingsAction,
      };
    }
    case 'bluetoothOff':
    case 'wifiOff':
    case 'locationOff':
    case 'preciseLocationOff':
      return {
        title: t(`provisioning.permissions.${status}.title`),
        message: `${t(`provisioning.permissions.${status}.message`)} ${alternative}`,
        action: settingsAction,
      };
    case 'unsupported':
      return {
        title: t(`provisioning.permissions.${capability}.unsupported.title`),
        message: t(`provisioning.permissions.${capability}.unsupported.message`),
        action: null,
      };
    case 'insecureOrigin':
      return {
        title: t('provisioning.permissions.insecureOrigin.title'),
        message: t('provisioning.permissions.insecureOrigin.message'),
        action: null,
      };
  }
}
