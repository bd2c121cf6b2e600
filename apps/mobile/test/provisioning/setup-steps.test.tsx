import { TIMEOUTS_MS, type DeviceConnector } from '@sdc/provisioning';
import { act, screen } from '@testing-library/react-native';
import { mock } from 'jest-mock-extended';
import { NetworkChooser, useNetworkForm } from '../../src/features/provisioning';
import { advanceTimers } from '../support/advance-timers';
import { renderWithServices } from '../support/render-with-services';
import { pressButton, pressControl } from '../support/user-actions';
import { joinHomeNetwork, renderAddDevice, scanCode } from './render-add-device';

function expectSteps(expectedPatterns) {
  const steps = screen.getAllByRole('listitem');
  expect(steps).toHaveLength(expectedPatterns.length);
  steps.forEach((step, index) => expect(step).toHaveTextContent(expectedPatterns[index]));
}

it('lists the connection steps, and offers Retry and Start over after a timeout', async () => {
  const deviceConnector = mock<DeviceConnector>();
  deviceConnector.openSession.mockReturnValue(new Promise(() => undefined));
  const { view } = await renderAddDevice(() => ({ deviceConnector }));
  await scanCode();
  expectSteps([/Connecting.*In progress/, /Session secured$/, /Fetching networks$/]);

  await advanceTimers(TIMEOUTS_MS.connect);
  await pressButton('Retry');
  expect(deviceConnector.openSession).toHaveBeenCalledTimes(2);

  await advanceTimers(TIMEOUTS_MS.connect);
  await pressButton('Start over');
  expect(view.getPathname()).toBe('/add-device');
});

it('lists the provisioning steps with their status', async () => {
  const { account } = await renderAddDevice();
  await scanCode();
  act(() => account.setServerReachable(false));
  await joinHomeNetwork();
  expectSteps([
    /Sending credentials.*Done/,
    /Device joining Wi-Fi.*Done/,
    /Associating to account.*In progress/,
    /Confirming online$/,
  ]);
});

it('keeps the keyboard from changing an SSID or a Wi-Fi password', async () => {
  await renderAddDevice();
  await scanCode();
  await pressControl('radio', 'Join other network');
  for (const label of ['Network name', 'Wi-Fi password']) {
    expect(screen.getByLabelText(label)).toHaveProp('autoCapitalize', 'none');
    expect(screen.getByLabelText(label)).toHaveProp('autoCorrect', false);
  }
});

it('lists an enterprise network as not supported', async () => {
  const ssidBytes = new TextEncoder().encode('Office');
  const networks = [
    { id: 'office', ssid: 'Office', ssidBytes, rssi: -50, authMode: 5, security: 'enterprise' },
  ];
  const prompt = { networks, canScan: true, isRescanning: false, errorCode: null };
  function OfficeChooser() {
    return <NetworkChooser form={useNetworkForm(prompt)} prompt={prompt} deviceName="PROV_1" />;
  }
  await renderWithServices(<OfficeChooser />);
  expect(screen.getByRole('radio', { name: /^Office, Not supported/ })).toBeDisabled();
});
