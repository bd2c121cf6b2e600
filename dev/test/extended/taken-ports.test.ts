import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { startMetro } from '../../stack/expo-cli';
import { findFreePort } from '../../stack/free-port';
import { startMailInbox } from '../../stack/mail-inbox';

/** Answers as another Metro would. */
async function takePort() {
  const port = await findFreePort();
  const server = createServer((_request, response) => response.end('packager-status:running'));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return port;
}

it('starts Metro on the next port', async () => {
  const ports = [await takePort(), await findFreePort()];
  const controller = new AbortController();
  onTestFinished(() => controller.abort());

  const metro = await startMetro({ ports, isLanEnabled: false, signal: controller.signal });

  expect(metro.url).toBe(`http://localhost:${ports[1]}`);
  expect((await fetch(`${metro.url}/status`)).status).toBe(200);
  controller.abort();
  await metro.exit;
});

it("serves the inbox's page on another port", async () => {
  const port = await takePort();

  const inbox = await startMailInbox('127.0.0.1', port);
  onTestFinished(inbox.stop);

  expect(inbox.pagePort).not.toBe(port);
  expect(await (await fetch(`http://127.0.0.1:${inbox.pagePort}`)).text()).toContain('MailDev');
});
