import { Webhook } from 'standardwebhooks';
import { addWebhook, test } from '../support/channel-fixtures';
import { expect, signInUser } from '../support/fixtures';
import { fillFields, openTab, pressButton } from '../support/page-steps';

async function openChannels(page, user) {
  await signInUser(page, user);
  await openTab(page, 'Settings');
  await pressButton(page, /^Notifications.*webhooks/);
}

/** Hands `message` to the page's service worker, as the browser does after decrypting it. */
async function deliverPushMessage(page, message) {
  const session = await page.context().newCDPSession(page);
  const registration = new Promise((resolve) => {
    session.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first);
    });
  });
  await session.send('ServiceWorker.enable');
  const { registrationId, scopeURL: origin } = await registration;
  const data = JSON.stringify(message);
  await session.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data });
}

test('a webhook is added, tested, corrected and removed', async ({ page, user, receiver }) => {
  receiver.responsesByPath.set('/typo', 404);
  await openChannels(page, user);
  await addWebhook(page, `${receiver.url}/typo`);
  await pressButton(page, 'Copy');
  await expect(page.getByText('Copied')).toBeVisible();
  const secret = await page.evaluate(() => navigator.clipboard.readText());
  await pressButton(page, 'Done');

  const card = page.getByRole('group', { name: 'Webhook' });
  await pressButton(card, /^Send test/);
  await expect(card).toContainText(/404 Not Found.*Failed just now/);
  await pressButton(card, /^Edit/);
  await fillFields(page, { 'Webhook address': `${receiver.url}/hook` });
  await pressButton(page, 'Save');
  await expect(card).toContainText('Nothing sent yet');
  await pressButton(card, /^Send test/);
  await expect(card).toContainText('Test sent just now');
  const [{ body, headers }] = receiver.listRequests('/hook');
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({ type: 'channel.test' });

  await pressButton(card, /^Edit/);
  await pressButton(page, 'Remove channel');
  await pressButton(page, 'Remove');
  await expect(card).toBeHidden();
  await page.getByRole('switch', { name: 'E-mail' }).click();
  await expect
    .poll(() => user.api.listChannels())
    .toMatchObject({ channels: [{ type: 'email', isEnabled: false }] });
});

test('the browser shows an alert and opens it, until Sign out', async ({
  page,
  context,
  user,
  addNode,
  receiver,
}) => {
  const { board } = await addNode(user);
  await openChannels(page, user);
  await page.getByRole('switch', { name: 'This browser' }).click();
  await expect(page.getByRole('group', { name: 'This browser' })).toContainText('Nothing sent yet');
  await page.reload();
  await expect(page.getByRole('switch', { name: 'This browser' })).toBeChecked();
  const readSubscribedKey = () => page.evaluate(() => sessionStorage.getItem('pushKey'));
  expect(await readSubscribedKey()).toBe((await user.api.getWebPushKey()).publicKey);

  board.node.raiseAlert('Tank empty');
  await expect.poll(() => receiver.requests).toHaveLength(1);
  await deliverPushMessage(page, receiver.decryptMessage(receiver.requests[0].body));
  const [worker] = context.serviceWorkers();
  const listShownTexts = () =>
    worker.evaluate(async () => (await registration.getNotifications()).map(({ body }) => body));
  await expect.poll(listShownTexts).toEqual(['Tank empty']);

  await worker.evaluate(async () => {
    const [notification] = await registration.getNotifications();
    // Only a real click may extend the event and focus a window.
    const event = new NotificationEvent('notificationclick', { notification });
    dispatchEvent(Object.assign(event, { waitUntil: (promise) => promise.catch(() => undefined) }));
  });
  await expect(page.getByText('Tank empty')).toBeVisible();

  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(readSubscribedKey).toBeNull();
  await expect.poll(() => user.api.listChannels()).toEqual({ channels: [] });
});
