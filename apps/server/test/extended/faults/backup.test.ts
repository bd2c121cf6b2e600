import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDatabaseIfMissing } from '@sdc/dev/stack/database-schema';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';
import { createNodeApi } from '../../nodes/node-fixture';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { shareNodes } from '../../support/sharing-fixtures';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { generateSchemaName, TEST_DATABASE_URL } from '../../support/test-database';
import { createTestNode } from '../../support/test-node';
import { createTenant, expectWriteRoundTrip } from './fault-fixtures';

const MANUAL_PATH = join(import.meta.dirname, '../../../../../docs/operations.md');
const bundle = useServerBundle();

/** Requires the CREATEDB privilege. The database is dropped when the current test ends. */
async function createEmptyDatabase() {
  const url = new URL(TEST_DATABASE_URL);
  const name = generateSchemaName();
  url.pathname = name;
  await createDatabaseIfMissing(url.href);
  onTestFinished(async () => {
    await execa`dropdb --force --maintenance-db=${TEST_DATABASE_URL} ${name}`;
  });
  return url.href;
}

async function runDocumentedCommands(env: { DATABASE_URL: string; NEW_DATABASE_URL: string }) {
  const manual = await readFile(MANUAL_PATH, 'utf8');
  const [, script] = /## Backup and restore.+?```sh(.+?)```/s.exec(manual)!;
  await execa({ cwd: await createTemporaryDirectory(), env })`sh -e -c ${script}`;
}

it('serves the same users and nodes from a backup that was taken while it ran', async () => {
  const [DATABASE_URL, NEW_DATABASE_URL] = [
    await createEmptyDatabase(),
    await createEmptyDatabase(),
  ];
  const server = await startServerProcess(bundle, { DATABASE_URL, DATABASE_SCHEMA: 'public' });
  const { owner, ownerApi, node } = await createTenant(server);
  const guest = await server.createUser();
  await shareNodes(owner, guest, [node.nodeId]);
  await ownerApi.updateNode({ name: 'Porch', room: 'Outside' });
  await node.reportValues({ Light: { Temperature: 21.5 } });
  const { name, room, devices, shares } = await ownerApi.getNode();

  await runDocumentedCommands({ DATABASE_URL, NEW_DATABASE_URL });
  // The first server keeps running, as when an operator tries a backup beside the original.
  const settings = { ...server.settings, DATABASE_URL: NEW_DATABASE_URL };
  const restoredServer = await startServerProcess(bundle, settings);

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
