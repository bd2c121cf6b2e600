import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, it, vi } from 'vitest';
import { DAY_MS } from '../../../src/platform/clock';
import { issueDatedCertificate, storeNodeCertificate } from '../../support/dated-certificates';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { claimTestNode } from '../../support/test-node';
import {
  createTenant,
  expectWriteRoundTrip,
  RECOVERY_POLL_OPTIONS,
} from '../faults/fault-fixtures';

const YEAR_MS = 365 * DAY_MS;
const bundle = useServerBundle();

it.each([
  ['a year ahead', '+365d'],
  ['in 1970', `-${Math.floor(Date.now() / 1000) - 60}`],
])('admits nodes once the clock is right, after a first start %s', async (_title, offset) => {
  const offsetPath = join(await createTemporaryDirectory(), 'offset');
  await writeFile(offsetPath, offset);
  const server = await startServerProcess(bundle, {
    LD_PRELOAD: (await execa`faketime -m -f +0 printenv LD_PRELOAD`).stdout,
    FAKETIME_TIMESTAMP_FILE: offsetPath,
    FAKETIME_CACHE_DURATION: '1',
    FAKETIME_DONT_FAKE_MONOTONIC: '1',
  });
  const node = await claimTestNode(server, await server.createUser());
  await expect(node.connect()).rejects.toThrow('closed');

  await writeFile(`${offsetPath}.new`, '+0');
  await rename(`${offsetPath}.new`, offsetPath);

  await vi.waitFor(() => node.connect(), RECOVERY_POLL_OPTIONS);
  const { stdout } = await server.stopProcess('SIGTERM');
  expect(stdout).toMatch(/not valid at the system time.+Server certificate renewed/s);
});

it('keeps the CA and the nodes that version 0.1.0 created a year ahead', async () => {
  const server = await startServerProcess(bundle);
  const { owner, node } = await createTenant(server);
  await server.stopProcess('SIGTERM');
  await server.pool.query('update certificate_authority set certificate_pem = $1', [
    await issueDatedCertificate(server, server.caCertificatePem, YEAR_MS),
  ]);
  node.identity.cert = await issueDatedCertificate(server, node.identity.cert, YEAR_MS);
  await storeNodeCertificate(server, node.identity);

  await server.startProcess();

  await node.connect();
  const caExport = await bundle.runBundle(['dist/cli.js', 'ca', 'export'], server.settings);
  await node.connect({ ...server, caCertificatePem: caExport.stdout });
  await expectWriteRoundTrip(server, { owner, node });
  await expectWriteRoundTrip(server, await createTenant(server));
  expect((await server.stopProcess('SIGTERM')).stdout).toContain('reissued it with the same key');
});
