import { openScanner } from './support/add-device-steps';
import { expect, test } from './support/fixtures';
import { expectHeading } from './support/page-steps';

test('the scanner asks for a high resolution, and stops a camera that starts after Close', async ({
  createUser,
  openSignedInPage,
}) => {
  const page = await openSignedInPage(await createUser());
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      await new Promise((resolve) => (window.cameraRequest = { constraints, stream, resolve }));
      return stream;
    };
  });

  await openScanner(page);
  await expect
    .poll(() => page.evaluate(() => window.cameraRequest?.constraints.video))
    .toMatchObject({ facingMode: 'environment', width: 1920 });
  await page.goBack();
  await expectHeading(page, 'Devices');
  await page.evaluate(() => window.cameraRequest.resolve());

  await expect
    .poll(() => page.evaluate(() => window.cameraRequest.stream.getTracks()[0].readyState))
    .toBe('ended');
});

test('the scanner asks for continuous autofocus', async ({ user, openSignedInPage }) => {
  const page = await openSignedInPage(user);
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => {
    MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) => {
      window.cameraConstraints = advanced;
    };
  });

  await openScanner(page);

  await expect
    .poll(() => page.evaluate(() => window.cameraConstraints ?? []))
    .toContainEqual({ focusMode: 'continuous' });
});
