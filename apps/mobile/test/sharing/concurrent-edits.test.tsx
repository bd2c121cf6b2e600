import { buildLightNode, UNLIMITED_CONTROL } from '@sdc/dev/fakes/node-builders';
import { GUEST } from '@sdc/dev/fakes/sample-users';
import { act, screen } from '@testing-library/react-native';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

const SHARE = { userId: GUEST.id, email: GUEST.email, ...UNLIMITED_CONTROL };
const NODE = buildLightNode({ id: 'a', name: 'Lamp', room: 'Hall', shares: [SHARE] });

async function openDialog(initialUrl, rowName) {
  const { account } = await renderApp({ initialUrl, nodes: [NODE] });
  await pressButton(rowName);
  return {
    getStoredNode: () => account.getNode(NODE.id),
    async updateStoredNode(fields) {
      act(() => void account.updateNode(NODE.id, fields));
      await advanceTimers(200);
    },
  };
}

it('keeps a downgrade that is made while the access dialog is open', async () => {
  const { getStoredNode, updateStoredNode } = await openDialog(
    '/nodes/a/sharing',
    new RegExp(`^${GUEST.email}`),
  );
  await pressControl('switch', /^(?!View only)/);

  await updateStoredNode({ shares: [{ ...SHARE, accessLevel: 'view' }] });
  expect(screen.getByRole('switch', { name: 'View only' })).toBeChecked();
  await pressButton('Save');

  expect(getStoredNode().shares).toMatchObject([
    { accessLevel: 'view', accessExpiresAt: expect.any(String) },
  ]);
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
    await fillFields({ [label]: 'Attic' });
    await updateStoredNode({ [fieldName]: 'Porch' });
    await pressButton('Save');
    expect(getStoredNode()[fieldName]).toBe('Attic');
  });
});
