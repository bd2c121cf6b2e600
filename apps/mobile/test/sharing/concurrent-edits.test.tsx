import { buildLightNode, UNLIMITED_CONTROL } from '@sdc/dev/fakes/node-builders';
import { GUEST } from '@sdc/dev/fakes/sample-users';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { pressButton } from '../support/user-actions';

const SHARE = { userId: GUEST.id, email: GUEST.email, ...UNLIMITED_CONTROL };
const NODE = buildLightNode({ id: 'a', name: 'Lamp', room: 'Hall', shares: [SHARE] });

async function openDialog(initialUrl, rowName) {
  const { account, gateway } = await renderApp({ initialUrl, nodes: [NODE] });
  await pressButton(rowName);
  return {
    updateShare: jest.spyOn(gateway.api, 'updateShare').mockResolvedValue(SHARE),
    getStoredNode: () => account.getNode(NODE.id),
    async updateStoredNode(fields) {
      act(() => void account.updateNode(NODE.id, fields));
      await advanceTimers(200);
    },
  };
}

it('keeps a downgrade that is made while the access dialog is open', async () => {
  const { updateShare, updateStoredNode } = await openDialog(
    '/nodes/a/sharing',
    new RegExp(`^${GUEST.email}`),
  );
  const dialog = within(screen.UNSAFE_getByType(Modal));
  fireEvent.press(dialog.getByRole('switch', { name: 'Limited time' }));

  await updateStoredNode({ shares: [{ ...SHARE, accessLevel: 'view' }] });
  expect(dialog.getByRole('switch', { name: 'View only' })).toBeChecked();
  await pressButton('Save');

  expect(updateShare.mock.lastCall[0].body).toEqual({ accessExpiresAt: expect.any(String) });
});

describe.each([
  ['Name', 'name'],
  ['Room', 'room'],
])('the %s dialog', (label, fieldName) => {
  it('follows a change made elsewhere', async () => {
    const { getStoredNode, updateStoredNode } = await openDialog(
      '/nodes/a',
      new RegExp(`^${label}`),
    );
    await updateStoredNode({ [fieldName]: 'Porch' });
    expect(screen.getByDisplayValue('Porch')).toBeOnTheScreen();
    await pressButton('Save');
    expect(getStoredNode()[fieldName]).toBe('Porch');
  });

  it('keeps typed text during a change made elsewhere', async () => {
    const { getStoredNode, updateStoredNode } = await openDialog(
      '/nodes/a',
      new RegExp(`^${label}`),
    );
    fireEvent.changeText(screen.getByDisplayValue(NODE[fieldName]), 'Attic');
    await updateStoredNode({ [fieldName]: 'Porch' });
    await pressButton('Save');
    expect(getStoredNode()[fieldName]).toBe('Attic');
  });
});
