import { CAMERA_FRAME_SIZE } from '@sdc/dev/stack/fake-camera';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expectProvisionedBoard, joinHomeNetwork, openScanner } from '../support/add-device-steps';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/page-steps';

const CLI_PATH = join(import.meta.dirname, '../../apps/server/src/cli/main.ts');
/** 288 dots per inch, about what an office printer has. */
const PRINT_SCALE_FACTOR = 3;

/** Runs the command, and boots one board from each image. */
async function manufactureBoards(stack, count, { transport = 'ble' } = {}) {
  const directory = test.info().outputPath('credentials');
  const options = [
    `--count=${count}`,
    `--transport=${transport}`,
    `--output-directory=${directory}`,
  ];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import=tsx', CLI_PATH, 'node', 'create-credentials', ...options],
    { env: stack.settings },
  );
  const boardByNodeId = new Map();
  for (const path of stdout.trim().split('\n')) {
    const factoryImage = await readFile(join(path, 'fctry.bin'));
    boardByNodeId.set(basename(path), await stack.simulator.addBoard({ factoryImage, transport }));
  }
  return { directory, boardByNodeId };
}

/** Returns the luma of a camera frame with the PNG `screenshot` at its centre, slightly rotated. */
async function renderCameraFrame(page, screenshot) {
  const luma = await page.evaluate(
    async ({ base64, width, height }) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.translate(width / 2, height / 2);
      context.rotate(0.1);
      context.scale(0.75, 0.75);
      context.drawImage(image, -image.width / 2, -image.height / 2);
      const { data } = context.getImageData(0, 0, width, height);
      return new Uint8Array(data.filter((_value, index) => index % 4 === 0));
    },
    { base64: screenshot.toString('base64'), ...CAMERA_FRAME_SIZE },
  );
  return Buffer.from(luma);
}

test('adds the board whose printed label the camera sees', async ({
  stack,
  browser,
  user,
  openSignedInPage,
  fakeCamera,
  showQrCode,
}) => {
  const { directory, boardByNodeId } = await manufactureBoards(stack, 30);
  const sheet = await browser.newPage({ deviceScaleFactor: PRINT_SCALE_FACTOR });
  await sheet.setViewportSize({ width: 794, height: 1123 });
  await sheet.goto(pathToFileURL(join(directory, 'labels.html')).href);
  await sheet.emulateMedia({ media: 'print' });
  for (const format of ['A4', 'Letter']) {
    const pdf = await sheet.pdf({ format, path: test.info().outputPath(`labels-${format}.pdf`) });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  }
  const label = sheet.getByRole('listitem').nth(27);
  const board = boardByNodeId.get(await label.locator('small').textContent());
  await expect(label).toContainText(`${board.name} Code ${board.flash.pop}`);
  const frame = await renderCameraFrame(sheet, await label.screenshot());
  await sheet.close();

  const page = await openSignedInPage(user);
  await showQrCode(page, null);
  await openScanner(page);
  await fakeCamera.showFrame(frame);
  await joinHomeNetwork(page);

  await expectProvisionedBoard(page, user, board);
  expect(boardByNodeId.get(board.flash.credentials.nodeId)).toBe(board);
});

test('adds every board of an imported manifest', async ({ stack, user, openSignedInPage }) => {
  const { directory, boardByNodeId } = await manufactureBoards(stack, 3, { transport: 'softap' });
  const page = await openSignedInPage(user);
  await openScanner(page);
  await pressButton(page, 'Add several');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import a list');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles(join(directory, 'manifest.csv'));
  await joinHomeNetwork(page);

  await expect(page.getByText('3 of 3 added', { exact: true })).toBeVisible({ timeout: 60_000 });
  const { nodes } = await user.api.listNodes();
  expect(nodes.map(({ id }) => id).toSorted()).toEqual([...boardByNodeId.keys()]);
});
