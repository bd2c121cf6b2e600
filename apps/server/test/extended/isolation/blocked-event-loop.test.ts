import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createConnectionPool } from '../../../src/platform/database/connection-pool';
import { createLogger } from '../../../src/platform/logger';
import { TEST_DATABASE_URL } from '../../support/test-database';

/** Exceeds the timeout of the reachability probe. */
const BLOCK_DURATION_MS = 3500;

function blockEventLoop() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, BLOCK_DURATION_MS);
}

it('keeps the connections to a healthy database when the event loop blocks during a probe', async () => {
  const config = { url: TEST_DATABASE_URL, schema: 'public' };
  const pool = createConnectionPool(config, createLogger('silent'));
  onTestFinished(() => pool.end());
  await pool.query('select');
  const connectSpy = vi.spyOn(pg.Client.prototype, 'connect').mockImplementationOnce(function () {
    queueMicrotask(blockEventLoop);
    return this.connect();
  });

  const { rowCount } = await pool.query('select pg_sleep(7)');

  expect(rowCount).toBe(1);
  expect(connectSpy).toHaveBeenCalled();
});
