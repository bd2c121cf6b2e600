import { stockFirmwareProblemSchema } from '@sdc/contracts';
import { createApiError } from '@sdc/dev/fakes/fake-request';
import { ProvisioningError } from '@sdc/provisioning';
import { screen } from '@testing-library/react-native';
import { ClaimDialog } from '../../src/features/provisioning';
import { describeError } from '../../src/features/provisioning/error-description';
import { describePermission } from '../../src/features/provisioning/permissions/permission-description';
import { provisioning } from '../../src/i18n/en/provisioning';
import { advanceTimers } from '../support/advance-timers';
import { renderWithServices } from '../support/render-with-services';
import { pressButton, pressControl } from '../support/user-actions';
import {
  createScriptedPermission,
  overrideTransports,
  renderAddDevice,
  scanCode,
} from './render-add-device';

describe('permissions', () => {
  it('asks for the camera once, explains a refusal and asks again on request', async () => {
    const cameraPermission = createScriptedPermission('undetermined', 'denied');
    await renderAddDevice(() => ({ cameraPermission }));
    expect(cameraPermission.requestAccess).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Camera access is needed')).toBeOnTheScreen();

    cameraPermission.requestAccess.mockResolvedValue('available');
    await pressButton('Allow access');
    expect(screen.getByRole('button', { name: 'Turn on the torch' })).toBeOnTheScreen();
  });

  it('offers the settings for a blocked camera and checks again on return', async () => {
    const cameraPermission = createScriptedPermission('blocked');
    await renderAddDevice(() => ({ cameraPermission }));
    await pressButton('Open settings');
    expect(cameraPermission.openSettings).toHaveBeenCalledWith('blocked');
    expect(cameraPermission.requestAccess).not.toHaveBeenCalled();

    await cameraPermission.changeStatus('available');
    expect(screen.getByRole('img', { name: /Camera preview/ })).toBeOnTheScreen();
  });

  it('asks for Bluetooth only after a scan, and connects once it is switched on', async () => {
    const ble = createScriptedPermission('undetermined', 'bluetoothOff');
    const softap = createScriptedPermission('undetermined');
    await renderAddDevice(overrideTransports({ ble, softap }));
    expect(ble.requestAccess).not.toHaveBeenCalled();

    await scanCode();
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    await ble.changeStatus('available');
    await advanceTimers(0);
    expect(screen.getByText('Choose a network')).toBeOnTheScreen();
    expect(softap.requestAccess).not.toHaveBeenCalled();
  });

  it('keeps the hotspot usable while Bluetooth is blocked', async () => {
    const ble = createScriptedPermission('blocked');
    await renderAddDevice(overrideTransports({ ble }), '/add-device/manual');
    expect(screen.getByText('Bluetooth access is blocked')).toBeOnTheScreen();

    await pressControl('radio', 'Wi-Fi hotspot');
    expect(screen.getByText("Join the device's hotspot")).toBeOnTheScreen();
  });

  it.each([
    ['camera', 'denied', 'allow', /paste the code/],
    ['ble', 'denied', 'allow', /own hotspot/],
    ['ble', 'blocked', 'openSettings', /in the settings.*own hotspot/],
    ['ble', 'bluetoothOff', 'openSettings', /Turn on Bluetooth.*own hotspot/],
    ['softap', 'blocked', 'openSettings', /location.*A Bluetooth device/],
    ['softap', 'wifiOff', 'openSettings', /Turn on Wi-Fi.*A Bluetooth device/],
    ['softap', 'locationOff', 'openSettings', /Turn on location.*A Bluetooth device/],
  ])(
    'on a phone, %s %s offers %s and names the alternative',
    (capability, status, action, pattern) => {
      expect(describePermission(capability, status, { canOpenSettings: true })).toMatchObject({
        action,
        message: expect.stringMatching(pattern),
      });
    },
  );

  it.each([
    ['camera', 'blocked', /browser's settings/],
    ['camera', 'unsupported', /Paste/],
    ['ble', 'unsupported', /Chrome or Edge/],
    ['ble', 'insecureOrigin', /https:\/\/ address.*HTTPS_PORT/],
    ['softap', 'unsupported', /phone app/],
  ])('in a browser, %s %s says what to do without a button', (capability, status, pattern) => {
    expect(describePermission(capability, status, { canOpenSettings: false })).toMatchObject({
      action: null,
      message: expect.stringMatching(pattern),
    });
  });
});

describe('messages', () => {
  // The type checker requires a catalog entry for each ProvisioningErrorCode.
  it('gives each error code its own title and a next step', () => {
    const descriptions = Object.keys(provisioning.errors).map((code) =>
      describeError(new ProvisioningError(code, 'Text for developers')),
    );
    expect(new Set(descriptions.map(({ title }) => title)).size).toBe(descriptions.length);
    for (const { message } of descriptions) {
      expect(message).toMatch(/retry|try again|start over|^check|^use/i);
    }
  });

  it("shows the server's reason for a refusal, but never a developer's message", () => {
    const cause = createApiError('rate_limited', 'Too many devices today');
    const refusal = new ProvisioningError('server_rejected', 'status=429', { cause });
    expect(describeError(refusal).message).toBe(cause.userMessage);
    expect(describeError(new TypeError('value is null'))).toEqual(
      provisioning.errors.unexpected_error,
    );
  });

  it('explains each readiness problem before a claim', async () => {
    const problems = stockFirmwareProblemSchema.options;
    const readiness = { mqttHost: 'localhost', mqttPort: 8883, problems };
    await renderWithServices(<ClaimDialog deviceName="PROV_1a2b3c" readiness={readiness} />);
    for (const title of [
      'The server uses port 8883',
      "The server's certificate is private",
      "The certificate isn't for localhost",
      'localhost works only on the server itself',
    ]) {
      expect(screen.getByText(title)).toBeOnTheScreen();
    }
  });
});
