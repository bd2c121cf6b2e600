import { copyFile, mkdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { useServerBundle } from '../support/server-bundle';
import { startServerProcess } from '../support/server-process';
import { dropSchema } from '../support/test-database';
import { startTestMailbox } from '../support/test-mailbox';
import { createTestSettings, TEST_PASSWORD } from '../support/test-server';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');
const settings = createTestSettings({ LOG_LEVEL: 'info', WEB_APP_DIRECTORY: 'web' });
const { directory, runBundle } = useServerBundle();

beforeAll(() =>
  writeFile(
    join(directory, '.env'),
    Object.entries(settings).map((entry) => `${entry.join('=')}\n`),
  ),
);
afterAll(() => dropSchema(settings.DATABASE_SCHEMA));

it('serves with the settings in .env, loads its optional modules, and exits on SIGTERM', async () => {
  const mailbox = await startTestMailbox();
  onTestFinished(mailbox.stop);
  const subprocess = runBundle(['dist/main.js'], {
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'server@example.com',
  });
  let output = '';
  subprocess.stdout.on('data', (data) => (output += data));
  await expect.poll(() => output, { timeout: 30_000 }).toContain('Server started');
  const url = `http://127.0.0.1:${/"httpPort":(\d+)/.exec(output)[1]}`;

  const page = await fetch(url, { headers: { 'accept-encoding': 'br' } });
  expect([page.headers.get('content-encoding'), await page.text()]).toEqual(['br', 'page']);
  expect((await fetch(`${url}/api/docs/static/swagger-ui.css`)).status).toBe(200);
  expect((await (await fetch(`${url}/api/openapi.json`)).json()).paths).toHaveProperty([
    '/api/health',
  ]);
  await fetch(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'owner@example.com', password: TEST_PASSWORD }),
  });
  expect(mailbox.unreadMails).toHaveLength(1);

  subprocess.kill('SIGTERM');
  expect(await subprocess).toMatchObject({ exitCode: 0, stderr: '' });
});

it("sets and reads a browser's refresh cookie", async () => {
  const server = await startServerProcess({ directory, runBundle });
  const { email, password } = await server.createUser();
  const signInResponse = await server.sendRequest('/auth/signin', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password, useCookie: true }),
  });
  expect(signInResponse.status).toBe(200);

  const [cookie] = signInResponse.headers.get('set-cookie').split(';');
  const response = await server.sendRequest('/auth/refresh', {
    method: 'POST',
    headers: { cookie },
  });
  expect(await response.json()).toEqual({ accessToken: expect.any(String) });
});

it('names invalid settings without a stack trace', async () => {
  const { exitCode, stderr } = await runBundle(['dist/main.js'], { APP_SECRET: 'a', PORT: 'b' });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Invalid settings:\n +APP_SECRET .+\n +PORT .+\n.+operations\.md\.$/);
});

it('runs the CLI, also when the reader closes the pipe', async () => {
  expect((await runBundle(['dist/cli.js', 'ca', 'export'])).stdout).toContain('BEGIN CERTIFICATE');
  const subprocess = runBundle(['dist/cli.js', 'user', 'list']);
  subprocess.stdout.destroy();
  expect(await subprocess).toMatchObject({ exitCode: 0, stderr: '' });
});

it('checks the MQTT endpoint with the CLI', async () => {
  const { settings, mqttPort } = await startServerProcess({ directory, runBundle });
  const endpoint = { MQTT_PUBLIC_HOST: '127.0.0.1', MQTT_PUBLIC_PORT: String(mqttPort) };
  const { stdout } = await runBundle(['dist/cli.js', 'mqtt', 'check-endpoint'], {
    ...settings,
    ...endpoint,
  });
  expect(stdout).toContain('The broker accepts nodes');
});

it('starts the CLI from the build, or from the source where there is no build', async () => {
  await mkdir(join(directory, 'unbuilt'));
  await symlink(join(SERVER_DIRECTORY, 'src'), join(directory, 'unbuilt/src'));

  for (const launcherPath of ['cli.js', 'unbuilt/cli.js']) {
    await copyFile(join(SERVER_DIRECTORY, 'cli.js'), join(directory, launcherPath));
    expect(await runBundle([launcherPath, 'node', 'list'])).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('NODE ID'),
    });
  }
});
