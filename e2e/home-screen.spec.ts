import { getTile } from './support/device-steps';
import { expect, signInUser, test } from './support/fixtures';
import { expectHeading, getButton, pressButton } from './support/page-steps';

const RELAY_NAMES = ['Relay 1', 'Relay 2', 'Relay 3', 'Relay 4'];

function buildRooms(rooms) {
  return { devices: rooms.map((room, index) => ({ name: RELAY_NAMES[index], room })) };
}

test('the relays of one board are in four rooms, each with its own All off and URL', async ({
  page,
  user,
  addNode,
}) => {
  const rooms = ['Hall', 'Küche & 50%', 'Shed', 'Attic'];
  const { board } = await addNode(user, { model: 'relay-board' }, buildRooms(rooms));
  for (const name of RELAY_NAMES) board.node.reportValue(name, 'Power', true);
  await signInUser(page, user);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(rooms);
  await expect(page.getByText('4 of 4 on')).toBeVisible();

  await page.getByRole('radio', { name: rooms[1] }).click();
  await expect(page).toHaveURL(/room=K/);
  await page.reload();
  await expect(page.getByRole('group')).toHaveText([/Relay 2/]);
  await pressButton(page, `All off: ${rooms[1]}`);

  await expect(page.getByText('Turned off 1 device.')).toBeVisible();
  expect(RELAY_NAMES.map((name) => board.getParamValue(name, 'Power'))).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test("favourites, order and hidden devices reach the user's other phone", async ({
  page,
  user,
  addNode,
  openSignedInPage,
}) => {
  await addNode(user, { model: 'relay-board' }, { room: 'Hall' });
  const [otherPage] = await Promise.all([openSignedInPage(user), signInUser(page, user)]);

  await pressButton(page, 'Edit home screen');
  await pressButton(page, 'Add Relay 2 to favourites');
  await pressButton(page, 'Hide Relay 3');
  await page.getByRole('tab', { name: 'Order' }).click();
  const moveButton = getButton(page, 'Move Relay 1 down in Hall');
  await moveButton.focus();
  for (const position of [1, 2]) {
    await page.keyboard.press('Enter');
    await expect(getButton(page, /^Move .* down/).nth(position)).toHaveAccessibleName(/Relay 1/);
    await expect(moveButton).toBeFocused();
  }

  await expectHeading(otherPage, 'Favourites');
  await expect(otherPage.getByRole('group')).toHaveText([
    /Relay 2/,
    /Relay 2/,
    /Relay 4/,
    /Relay 1/,
  ]);
  await pressButton(otherPage, 'Search devices');
  await otherPage.keyboard.type('relay 3');
  await expect(getTile(otherPage, 'Relay 3')).toBeVisible();
  await pressButton(otherPage, 'Close search');
  await expect(getTile(otherPage, 'Relay 3')).toBeHidden();
  await pressButton(otherPage, 'Show 1');
  await expect(getTile(otherPage, 'Relay 3')).toBeVisible();
});
