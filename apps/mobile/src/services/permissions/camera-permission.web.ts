import { createFixedPermission, type Permission, type PermissionStatus } from './permission';

function queryCameraPermission() {
  return navigator.permissions.query({ name: 'camera' });
}

/** Uses the browser's API, because expo-camera reports a missing camera as a refusal. */
export function createCameraPermission(): Permission {
  if (!globalThis.isSecureContext) return createFixedPermission('insecureOrigin');

  // The state remains `prompt` after a dismissed prompt and, in Safari, after a grant.
  let lastRequestStatus: PermissionStatus = 'undetermined';

  async function getStatus(): Promise<PermissionStatus> {
    const { state } = await queryCameraPermission();
    if (state === 'denied') return 'blocked';
    const devices = await navigator.mediaDevices.enumerateDevices();
    if (!devices.some((device) => device.kind === 'videoinput')) return 'unsupported';
    return state === 'granted' ? 'available' : lastRequestStatus;
  }

  return {
    getStatus,

    async requestAccess() {
      try {
        const stream = await navigator.mediaDevices.getUserMedia({ video: true });
        stream.getTracks().forEach((track) => track.stop());
        lastRequestStatus = 'available';
      } catch {
        lastRequestStatus = 'denied';
      }
      return getStatus();
    },

    openSettings: null,

    subscribeToChanges(listener) {
      const controller = new AbortController();
      void queryCameraPermission().then((permission) =>
        permission.addEventListener('change', listener, { signal: controller.signal }),
      );
      return () => controller.abort();
    },
  };
}
