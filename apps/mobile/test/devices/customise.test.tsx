import {
  buildDevice,
  buildNode,
  buildSharedFields,
  DEFAULT_NODE_ID,
} from '@sdc/dev/fakes/node-builders';
import { buildPowerParam, buildReadOnlyParam } from '@sdc/dev/fakes/param-builders';
import { screen } from '@testing-library/react-native';
import { CustomiseButton } from '../../src/features/devices/customise/customise-sheet';
import { renderWithServices } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

function renderButton(nodeFields = {}) {
  const device = buildDevice('Probe', {
    type: 'acme.device.sensor',
    params: [buildReadOnlyParam('Raw', { value: 5 }), buildReadOnlyParam('Signal', { value: -60 })],
    overrides: { icon: 'water', room: 'Shed' },
    version: 3,
  });
  const node = buildNode({ devices: [device], ...nodeFields });
  return renderWithServices(<CustomiseButton device={node.devices[0]} />, { nodes: [node] });
}

it('offers nothing to a secondary user', async () => {
  await renderButton(buildSharedFields());
  expect(screen.queryByRole('button', { name: 'Customise' })).toBeNull();
});

it('sends only the edited fields, and keeps them after a failure and an unconfirmed close', async () => {
  const { gateway } = await renderButton();
  const updateNode = jest.spyOn(gateway.api, 'updateNode').mockRejectedValueOnce(new Error());
  await pressButton('Customise');
  await fillFields({ Label: ' Water  depth ', 'Room (optional)': ' ' });
  await pressButton('Hide Signal');
  await pressButton('Save');
  await screen.findByText('Something went wrong. Try again.');
  await pressButton('Close');
  await pressButton('Keep editing');
  await pressButton('Save');

  const params = [
    { name: 'Raw', label: 'Water depth' },
    { name: 'Signal', isHidden: true },
  ];
  expect(updateNode.mock.calls[1][0].body).toEqual({
    devices: [{ name: 'Probe', version: 3, room: null, params }],
  });
});

it('resets stored and unsaved overrides, but not the room', async () => {
  const { account } = await renderButton();
  await pressButton('Customise');
  await pressButton('Hide Signal');
  await pressButton('Reset');
  await pressButton('Save');
  expect(account.getNode(DEFAULT_NODE_ID).devices[0].overrides).toEqual({ room: 'Shed' });
});

it('saves the direction of the preview after a return to the stored kind', async () => {
  const overrides = { kind: 'lock', isInverted: true };
  const node = buildNode({
    devices: [buildDevice('Door', { params: [buildPowerParam(true)], overrides })],
  });
  const { gateway } = await renderWithServices(<CustomiseButton device={node.devices[0]} />, {
    nodes: [node],
  });
  const updateNode = jest.spyOn(gateway.api, 'updateNode');
  await pressButton('Customise');
  for (const kindName of ['Garage door or gate', 'Lock']) {
    await pressButton(/^Show as/);
    await pressControl('radio', kindName);
  }
  expect(screen.getByLabelText('Preview')).toHaveTextContent(/Locked/);
  await pressButton('Save');
  expect(updateNode.mock.calls[0][0].body.devices).toMatchObject([
    { kind: 'lock', isInverted: null },
  ]);
});
