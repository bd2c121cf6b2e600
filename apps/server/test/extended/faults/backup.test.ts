import { execa } from 'execa';
import { expect, it } from 'vitest';
import { createNodeApi } from '../../nodes/node-fixture';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { shareNodes } from '../../support/sharing-fixtures';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { claimIdentity, connectIdentity } from '../../support/test-certificates';
import { claimTestNode, createTestNode } from '../../support/test-node';
import { createEmptyDatabase, readDocumentedCode } from '../operation/operation-fixtures';
import { createTenant, expectWriteRoundTrip } from './fault-fixtures';

const bundle = useServerBundle();

async function startServerWithOwnDatabase() {
  const { url } = await createEmptyDatabase();
  return startServerProcess(bundle, { DATABASE_URL: url, DATABASE_SCHEMA: 'public' });
}

/** Runs the documented commands, and starts a server on the restored database. */
async function startRestoredServer({ settings }) {
  const { url } = await createEmptyDatabase();
  const backupSettings = {
    ...settings,
    PATH: process.env.PATH,
    BACKUP_DIRECTORY: await createTemporaryDirectory(),
  };
  const { stdout: path } = await bundle.runBundle(
    ['dist/cli.js', 'backup', 'create'],
    backupSettings,
  );
  const script = await readDocumentedCode('pg_restore', 'docs/backups.md');
  await execa({ env: { BACKUP_FILE: path, NEW_DATABASE_URL: url } })`sh -e -c ${script}`;
  return startServerProcess(bundle, { ...settings, DATABASE_URL: url });
}

it('serves the same users and nodes from a backup that was taken while it ran', async () => {
  const server = await startServerWithOwnDatabase();
  const { owner, ownerApi, node } = await createTenant(server);
  const guest = await server.createUser();
  await shareNodes(owner, guest, [node.nodeId]);
  await ownerApi.updateNode({ name: 'Porch', room: 'Outside' });
  await node.reportValues({ Light: { Temperature: 21.5 } });
  const { name, room, devices, shares } = await ownerApi.getNode();

  // The first server keeps running, as when an operator tries a backup beside the original.
  const restoredServer = await startRestoredServer(server);

  const restoredOwner = await restoredServer.signIn(owner);
  const restoredApi = createNodeApi(restoredOwner, node.nodeId);
  expect(await restoredApi.getNode()).toMatchObject({ name, room, devices, shares, online: false });
  const { points } = await restoredApi.getHistory('Temperature', 0, Date.now());
  expect(points).toMatchObject([{ value: 21.5 }]);

  // The node trusts only the CA that it had before the backup.
  await node.connect({ ...restoredServer, caCertificatePem: server.caCertificatePem });
  const body = { refreshToken: guest.refreshToken };
  const guestSession = await restoredServer.api.refreshAccessToken({ body });
  await expectWriteRoundTrip(restoredServer, { owner: guestSession, node });
  const newNode = await createTestNode(restoredServer, restoredOwner);
  await expectWriteRoundTrip(restoredServer, { owner: restoredOwner, node: newNode });
});

it('admits the certificates issued after the backup, unless replaced or revoked', async () => {
  const server = await startServerWithOwnDatabase();
  const owner = await server.createUser();
  const storedIdentity = await claimIdentity(owner);
  const restoredServer = await startRestoredServer(server);
  const [secondIdentity, thirdIdentity] = [await claimIdentity(owner), await claimIdentity(owner)];
  const [node, stolenNode] = [
    await claimTestNode(server, owner),
    await claimTestNode(server, owner),
  ];
  const expectRefusal = (identity) =>
    expect(connectIdentity(restoredServer, identity)).rejects.toThrow('Connection refused');
  const revokeNode = (...args) =>
    bundle.runBundle(['dist/cli.js', 'node', 'revoke', ...args], restoredServer.settings);

  await node.connect(restoredServer);
  await node.publishBootMessages();
  await node.associateUser(restoredServer.bindUser(owner));
  await expectWriteRoundTrip(restoredServer, { owner, node });

  const replacedClient = await connectIdentity(restoredServer, storedIdentity);
  await connectIdentity(restoredServer, thirdIdentity);
  await expect.poll(() => replacedClient.connected).toBe(false);
  await expectRefusal(storedIdentity);
  await expectRefusal(secondIdentity);

  await revokeNode(storedIdentity.nodeId);
  await expectRefusal(thirdIdentity);
  await expectRefusal(await claimIdentity(owner));
  await revokeNode(stolenNode.nodeId, '--allow-unknown');
  await expectRefusal(stolenNode.identity);
});
