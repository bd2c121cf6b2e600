import { BoardClock } from '@sdc/dev/simulator/board/board-clock';
import { createSocketOpener } from '@sdc/dev/simulator/mqtt/broker-socket';
import { Simulator } from '@sdc/dev/simulator/simulator';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { aggregateSamples, packHistory } from '../../src/modules/history/history-maintenance';
import { HOUR_MS } from '../../src/platform/clock';
import { countStoredSamples, listLegacyTableNames } from '../history/stored-history';
import { insertAdmin } from '../support/admin-fixtures';
import { createManualClock } from '../support/manual-clock';
import { generateSchemaName, TEST_DATABASE_URL } from '../support/test-database';
import { startTestServer } from '../support/test-server';
import { readAccount } from './read-account';
import { listReleaseVersions, readReleaseFile } from './release-files';

/** Restores `dump` as `schema`, and returns the names of its empty tables. */
async function restoreDump(dump: string, schema: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    await client.query(dump.replaceAll('released_schema', schema));
    const { rows } = await client.query('select tablename from pg_tables where schemaname = $1', [
      schema,
    ]);
    const emptyTableNames = [];
    for (const { tablename } of rows) {
      const { rowCount } = await client.query(`select from ${schema}.${tablename}`);
      if (rowCount === 0) emptyTableNames.push(tablename);
    }
    return emptyTableNames;
  } finally {
    await client.end();
  }
}

describe.each(listReleaseVersions())('a database of release %s', (version) => {
  const { time, appSecret, accounts, resetCode, flash } = JSON.parse(
    readReleaseFile(version, 'recording.json'),
  );
  const [owner, guest, buyer] = accounts;
  const createApi = ({ accessToken }) => server.createApi(() => accessToken);
  let server;
  let emptyTableNames;

  beforeAll(async () => {
    const schema = generateSchemaName();
    emptyTableNames = await restoreDump(readReleaseFile(version, 'dump.sql'), schema);
    const clock = createManualClock();
    clock.shiftSystemTime(Date.parse(time) - clock.getTimeMs());
    server = await startTestServer({
      clock,
      settings: { DATABASE_SCHEMA: schema, APP_SECRET: appSecret },
    });
  });
  afterAll(() => server?.stop());

  it('has rows in every table', () => {
    expect(emptyTableNames).toEqual([]);
  });

  it.each(accounts)('shows $email what the release showed', async (account) => {
    expect(await readAccount(createApi(account), Date.parse(time))).toMatchObject(
      account.responses,
    );
  });

  it('converts the history in the background, and shows the same once all is packed', async () => {
    const { database, pool } = server;
    await expect.poll(() => listLegacyTableNames(pool)).toEqual([]);
    const sampleCount = await countStoredSamples(pool);
    const laterTimeMs = Date.parse(time) + 2 * HOUR_MS;
    await aggregateSamples(database, laterTimeMs);
    await packHistory(database, laterTimeMs);

    expect((await pool.query('select from history_samples')).rowCount).toBe(0);
    expect(await countStoredSamples(pool)).toBe(sampleCount);
    const { histories } = await readAccount(createApi(owner), Date.parse(time));
    expect(histories).toMatchObject(owner.responses.histories);
  });

  it('offers the first-run link and lists the existing nodes in the fleet', async () => {
    expect(server.firstRunUrl).toContain('/first-run#');
    const { api } = await insertAdmin(server);
    for (const { id, model, fwVersion, primaryEmail: ownerEmail } of owner.responses.nodes) {
      const { nodes } = await api.listFleetNodes({ query: { search: `${id} ${ownerEmail}` } });
      expect(nodes).toMatchObject([{ id, model, fwVersion, ownerEmail }]);
    }
  });

  it('lists the scenes of the offline nodes, those with one id as one scene', async () => {
    const lampId = flash.credentials.nodeId;
    const porchId = owner.responses.nodes.find(({ id }) => id !== lampId).id;
    const buildAction = (nodeId, param, value) => ({ nodeId, deviceName: 'Light', param, value });
    const listScenes = async (account) => {
      const { scenes } = await createApi(account).listScenes();
      return scenes.map(({ name, actions }) => [name, new Set(actions)]).sort();
    };
    const expectedScenes = [
      [
        'Movie night',
        new Set([buildAction(lampId, 'Brightness', 15), buildAction(porchId, 'Brightness', 5)]),
      ],
      ['Off', new Set([buildAction(lampId, 'Power', false)])],
    ];

    await expect.poll(() => listScenes(owner)).toEqual(expectedScenes);
    expect(await listScenes(guest)).toEqual(expectedScenes);
    expect(await listScenes(buyer)).toEqual([]);
  });

  it('accepts a stored session and password', async () => {
    const tokens = await server.api.refreshAccessToken({
      body: { refreshToken: owner.refreshToken },
    });
    expect(await createApi(tokens).getAccount()).toMatchObject({ email: owner.email });
    expect((await server.signIn(owner)).id).toBe(owner.responses.user.id);
  });

  it("reconnects a board, which applies a secondary user's write", async () => {
    const { mqttPort: port, caCertificatePem } = server;
    const { nodeId, mqttHost: hostName } = flash.credentials;
    const openSocket = createSocketOpener({
      hostName,
      ipAddress: '127.0.0.1',
      port,
      caCertificatePem,
    });
    const simulator = new Simulator({ openSocket });
    onTestFinished(() => simulator.removeBoards());
    const board = simulator.startBoard(flash, { clock: new BoardClock(server.clock.getTimeMs) });
    const api = createApi(guest);
    await expect.poll(() => api.getNode({ params: { nodeId } })).toMatchObject({ online: true });

    const body = { deviceName: 'Light', param: 'Brightness', value: 61 };
    const { id } = await api.createWrite({ params: { nodeId }, body });
    await expect
      .poll(() => api.getWrite({ params: { nodeId, id } }))
      .toMatchObject({ status: 'applied' });
    expect(board.getParamValue('Light', 'Brightness')).toBe(61);
  });

  it('completes a pending share and a pending transfer', async () => {
    const api = createApi(buyer);
    for (const { id } of buyer.responses.incoming) await api.acceptShareRequest({ params: { id } });
    const { nodes } = await api.listNodes();
    expect(nodes.map(({ primaryEmail }) => primaryEmail).sort()).toEqual([
      buyer.email,
      owner.email,
    ]);
  });

  // Last, because the reset revokes the recorded session.
  it('accepts a stored reset code', async () => {
    const credentials = { email: buyer.email, password: 'new password 1' };
    await server.api.confirmPasswordReset({ body: { ...credentials, code: resetCode } });
    expect((await server.signIn(credentials)).id).toBe(buyer.responses.user.id);
  });
});
