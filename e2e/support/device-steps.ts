import { expect } from '@playwright/test';

export function getTile(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export async function openDevice(page, name) {
  // A control may cover the centre of a tile.
  await getTile(page, name).getByText(name, { exact: true }).first().click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openNodeDetail(page, deviceName) {
  await openDevice(page, deviceName);
  await page.getByRole('button', { name: 'Node details' }).click();
  await expect(page.getByRole('heading', { name: 'Node details' })).toBeVisible();
}

/** Returns the value that the server has stored for a param of the node's first device. */
export async function getStoredValue(user, node, paramName) {
  const { devices } = await user.api.getNode({ params: { nodeId: node.id } });
  return devices[0].params.find(({ name }) => name === paramName).value;
}

/** Presses a slider and moves the pointer until it shows `value`. The caller releases the button. */
export async function dragSlider(slider, value) {
  const { mouse } = slider.page();
  const readNumber = async (name) => Number(await slider.getAttribute(`aria-value${name}`));
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  const pixelsPerUnit = width / ((await readNumber('max')) - (await readNumber('min')));
  let pointerX = x + width / 4;
  await mouse.down();
  await expect(async () => {
    await mouse.move(pointerX, y + height / 2, { steps: 3 });
    const difference = value - (await readNumber('now'));
    // The handle travels less than the full width, so a full correction would overshoot.
    pointerX += 0.8 * difference * pixelsPerUnit;
    expect(difference).toBe(0);
  }).toPass({ intervals: [0], timeout: 15_000 });
}
