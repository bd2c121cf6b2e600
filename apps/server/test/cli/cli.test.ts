import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { EVENT_CLOSE_CODES } from '@sdc/contracts';
import { readNvsBlobs } from '@sdc/dev/simulator/board/nvs-reader';
import { findFreePort } from '@sdc/dev/stack/free-port';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runCli } from '../../src/cli/run-cli';
import { connectEventClient } from '../support/event-client';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { associateIdentity, claimIdentity, connectIdentity } from '../support/test-certificates';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ settings: { MQTT_PUBLIC_HOST: '127.0.0.1' } });
});
afterAll(() => server.stop());

async function runCommand(args: string[], { input = '', settings = {} } = {}) {
  const [stdout, stderr] = [new PassThrough(), new PassThrough()];
  const environment = { ...server.settings, ...settings };
  const exitCode = await runCli(args, { environment, stdin: Readable.from(input), stdout, stderr });
  return { exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end()) };
}

it('prints help without settings', async () => {
  const result = await runCommand(['--help'], { settings: { DATABASE_URL: '' } });
  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/user.*node.*ca.*mqtt/s),
  });
});

it.each([
  ['user create owner', {}, 'Expected an e-mail address'],
  ['user create a@example.com --password-stdin', {}, 'Use at least 8 characters'],
  ['user delete unknown@example.com', {}, 'User not found: email=unknown@example.com'],
  ['user list', { DATABASE_URL: '' }, 'DATABASE_URL is required'],
  ['node release unknown', {}, 'nodeId=unknown'],
  ['node revoke unknown', {}, 'nodeId=unknown'],
  ['node create-credentials --count 0', {}, 'Expected an integer from 1'],
  ['ca export', { APP_SECRET: 'x'.repeat(32) }, 'APP_SECRET does not decrypt'],
])('refuses "%s" with the reason', async (commandLine, settings, reason) => {
  const result = await runCommand(commandLine.split(' '), { settings });
  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringContaining(reason) });
});

describe('user', () => {
  it('creates a user once, with a generated password, and lists it', async () => {
    const { stdout } = await runCommand(['user', 'create', ' Owner@Example.com']);
    const user = await server.signIn({
      email: 'owner@example.com',
      password: /Password: (.+)/.exec(stdout)[1],
    });

    expect((await runCommand(['user', 'create', user.email])).stderr).toContain('already exists');
    expect((await runCommand(['user', 'list'])).stdout).toMatch(
      RegExp(`${user.email} +${user.id}`),
    );
  });

  it('appoints and removes administrators, except the last one', async () => {
    const user = await server.createUser();
    await runCommand(['user', 'create', 'admin@example.com', '--admin']);
    expect(await runCommand(['user', 'delete', 'admin@example.com'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('last administrator'),
    });

    await runCommand(['user', 'grant-admin', user.email]);
    expect((await runCommand(['user', 'revoke-admin', 'admin@example.com'])).exitCode).toBe(0);
    expect((await runCommand(['user', 'revoke-admin', user.email])).exitCode).toBe(1);
    const { actions } = await user.api.listAdminActions({ query: { limit: 1 } });
    expect(actions).toMatchObject([{ type: 'user.adminRevoked', adminEmail: null }]);
  });

  it('resets a password and closes the open WebSockets of the running server', async () => {
    const user = await server.createUser();
    const eventClient = await connectEventClient(server, user);
    await runCommand(['user', 'reset-password', user.email, '--password-stdin'], {
      input: ' pa\u0308ssword 2\r\n',
    });

    expect(await eventClient.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
    await expect(user.api.listSessions()).rejects.toMatchObject({ status: 401 });
    await expect(server.signIn({ ...user, password: ' pässword 2' })).resolves.toMatchObject({
      id: user.id,
    });
  });

  it('deletes a user, whose node disappears for a guest and can be added again', async () => {
    const [owner, guest] = await Promise.all([server.createUser(), server.createUser()]);
    const identity = await claimIdentity(owner);
    await associateIdentity(server, owner, identity);
    const { id } = await owner.api.createShareRequest({
      body: { nodeIds: [identity.nodeId], toEmail: guest.email },
    });
    await guest.api.acceptShareRequest({ params: { id } });
    const eventClient = await connectEventClient(server, guest);

    expect(await runCommand(['user', 'delete', owner.email])).toMatchObject({
      exitCode: 0,
      stderr: '',
    });
    expect(await eventClient.waitForEvent('node.removed')).toMatchObject({
      nodeId: identity.nodeId,
    });
    await expect(server.signIn(owner)).rejects.toMatchObject({ status: 401 });
    await associateIdentity(server, guest, identity);
    expect((await guest.api.listNodes()).nodes).toMatchObject([{ primaryUserId: guest.id }]);
  });
});

describe('node', () => {
  it('lists, releases and revokes a node of the running server', async () => {
    const user = await server.createUser();
    const identity = await claimIdentity(user, 'AABBCCDDEEFF');
    const { nodeId } = identity;
    const client = await associateIdentity(server, user, identity);
    await user.api.updateNode({ params: { nodeId }, body: { name: 'Porch' } });
    const eventClient = await connectEventClient(server, user);
    const listNodes = async () => (await runCommand(['node', 'list'])).stdout.replace(/ +/g, ' ');
    expect(await listNodes()).toContain(`${nodeId} AABBCCDDEEFF offline ${user.email} Porch`);
    const listJson = async (...args) =>
      JSON.parse(
        (await runCommand(['node', 'list', '--json', '--search', 'PORCH', ...args])).stdout,
      );
    expect(await listJson('--offline')).toMatchObject([{ id: nodeId, ownerEmail: user.email }]);
    expect(await listJson('--online')).toEqual([]);

    await runCommand(['node', 'release', nodeId.toUpperCase()]);
    expect(await eventClient.waitForEvent('node.removed')).toMatchObject({ nodeId });

    await runCommand(['node', 'revoke', nodeId]);
    await expect.poll(() => client.connected).toBe(false);
    await expect(connectIdentity(server, identity)).rejects.toThrow();
    await expect(user.api.verifyClaim({ body: identity })).rejects.toMatchObject({ status: 403 });
    expect(await listNodes()).toContain(`${nodeId} AABBCCDDEEFF revoked -`);
  });

  it('creates partition files whose blobs let a node connect', async () => {
    const directory = join(await createTemporaryDirectory(), 'new directory');
    await runCommand(['node', 'create-credentials', '--count=2', '--output-directory', directory]);
    const names = (await readdir(directory)).toSorted();
    expect(names.slice(2)).toEqual(['labels.html', 'manifest.csv']);

    const path = join(directory, names[0], 'fctry.csv');
    const csv = await readFile(path, 'utf8');
    expect(csv).toMatch(/^key,type,encoding,value\nrmaker_creds,namespace,,\n/);
    expect((await stat(path)).mode & 0o777).toBe(0o600);
    const readBlob = (key) =>
      Buffer.from(RegExp(`^${key},data,base64,(.+)`, 'm').exec(csv)[1], 'base64');
    expect(readBlob('random')).toHaveLength(64);
    const identity = {
      nodeId: String(readBlob('node_id')),
      cert: readBlob('client_cert'),
      key: readBlob('client_key'),
    };
    const client = await connectIdentity(server, identity, { host: String(readBlob('mqtt_host')) });
    expect(client.connected).toBe(true);

    const image = await readFile(join(directory, names[0], 'fctry.bin'));
    const keys = ['node_id', 'mqtt_host', 'client_cert', 'client_key', 'random'];
    expect(image.length).toBe(0x6000);
    expect([...readNvsBlobs(image, 'rmaker_creds')]).toEqual(
      keys.map((key) => [key, readBlob(key)]),
    );
  });

  it('gives each run into one directory its own manifest, without keys', async () => {
    const directory = await createTemporaryDirectory();
    const args = ['node', 'create-credentials', `--output-directory=${directory}`];
    const results = await Promise.all([runCommand(args), runCommand(args)]);

    const expectedOutputs = [];
    for (const suffix of ['', '-2']) {
      const manifest = await readFile(join(directory, `manifest${suffix}.csv`), 'utf8');
      const [, nodeId] = /^node_id,name,qrcode\n(\w+),PROV_\w{6},"\{.{99,110}\}"\n$/.exec(manifest);
      expect(await readFile(join(directory, `labels${suffix}.html`), 'utf8')).toContain(nodeId);
      expectedOutputs.push(`${join(directory, nodeId)}\n`);
    }
    expect(results.map(({ stdout }) => stdout).toSorted()).toEqual(expectedOutputs.toSorted());
  });

  it('refuses an output directory that is a file', async () => {
    const path = join(await createTemporaryDirectory(), 'file');
    await writeFile(path, '');
    const { stderr } = await runCommand(['node', 'create-credentials', '--output-directory', path]);
    expect(stderr).toContain('--output-directory is not writable');
  });
});

it('exports the CA certificate', async () => {
  expect((await runCommand(['ca', 'export'])).stdout).toBe(server.caCertificatePem);
});

describe('mqtt check-endpoint', () => {
  const checkEndpoint = (port) =>
    runCommand(['mqtt', 'check-endpoint'], { settings: { MQTT_PUBLIC_PORT: String(port) } });

  it('reaches the broker, names what firmware would refuse, and leaves no identity', async () => {
    const nodeList = await runCommand(['node', 'list']);
    expect(await checkEndpoint(server.mqttPort)).toEqual({
      exitCode: 1,
      stdout: expect.stringContaining('The broker accepts nodes'),
      stderr: expect.stringMatching(/not 443.*\n.*public root.*\n.*loopback address/),
    });
    expect(await runCommand(['node', 'list'])).toEqual(nodeList);
  });

  it('names the step that failed', async () => {
    expect((await checkEndpoint(await findFreePort())).stderr).toMatch(
      /No TCP connection.*ECONNREFUSED/,
    );
    expect((await checkEndpoint(server.httpPort)).stderr).toContain('TLS 1.2 handshake failed');

    const otherServer = await startTestServer();
    const { stderr } = await checkEndpoint(otherServer.mqttPort).finally(otherServer.stop);
    expect(stderr).toMatch(/handshake failed|connection was not accepted/);
  });
});
