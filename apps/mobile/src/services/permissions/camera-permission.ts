import { Camera, PermissionStatus } from 'expo-camera';

import type { Permission } from './permission';
import { createPhonePermission } from './phone-permission';

export function createCameraPermission(): Permission {
  return createPhonePermission([
    {
      async getStatus() {
        const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
        if (status === PermissionStatus.GRANTED) return 'available';
        if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
        return canAskAgain ? 'denied' : 'blocked';
      },
      showPrompt: () => Camera.requestCameraPermissionsAsync(),
    },
  ]);
}
