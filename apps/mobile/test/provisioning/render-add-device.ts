import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

/** Longer than the polling of a flow without faults, shorter than any timeout. */
export const FLOW_MS = 3000;

export function renderAddDevice(overrideServices = () => ({}), initialUrl = '/add-device') {
  return renderApp({ initialUrl, overrideServices });
}

export async function scanCode(data = 'NP:PROV_1a2b3c|abcd1234|b') {
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data });
  await advanceTimers(0);
}

export async function joinHomeNetwork() {
  await pressControl('radio', /^Home/);
  await fillFields({ 'Wi-Fi password': 'home-secret' });
  await pressButton('Connect');
  await advanceTimers(FLOW_MS);
}

/** A phone's permission, whose prompt the user answers with `promptResult`. */
export function createScriptedPermission(initialStatus, promptResult = initialStatus) {
  let status = initialStatus;
  const listeners = new Set();
  return {
    getStatus: async () => status,
    requestAccess: jest.fn(async () => (status = promptResult)),
    openSettings: jest.fn(),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changeStatus: (nextStatus) =>
      act(async () => {
        status = nextStatus;
        listeners.forEach((listener) => listener());
      }),
  };
}

export function overrideTransports(permissions) {
  return ({ transportPermissions }) => ({
    transportPermissions: { ...transportPermissions, ...permissions },
  });
}
