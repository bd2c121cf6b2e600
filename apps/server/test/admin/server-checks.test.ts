import { expect, it, onTestFinished } from 'vitest';
import {
  checkAddress,
  checkCertificate,
  checkPort,
} from '../../src/modules/admin/server/endpoint-checks';
import { checkBackups } from '../../src/modules/admin/server/operation-checks';
import { DAY_MS } from '../../src/platform/clock';
import { insertAdmin } from '../support/admin-fixtures';
import { startTestServer } from '../support/test-server';

const FAILURE = { cause: 'Refused', remedy: 'Repair it', failedAt: '', retryAt: '' };
const READY_FACTS = {
  host: 'devices.example.com',
  port: 443,
  problems: [],
  probeFailure: null,
  certificate: { remainingDays: 70, lifetimeDays: 90 },
  acme: { failure: null },
};

it.each([
  [{}, 'ready ready ready', 'Valid for 70 more days'],
  [{ problems: ['host_is_loopback'] }, 'blocking ready warning', 'PUBLIC_URL'],
  [{ problems: ['port_not_443'], port: 8883 }, 'ready ready blocking', 'HTTPS_PORT=443'],
  [{ problems: ['certificate_not_trusted'], acme: null }, 'ready blocking ready', 'ACME_EMAIL'],
  [{ problems: ['certificate_host_mismatch'] }, 'ready blocking ready', 'another name'],
  [{ certificate: { remainingDays: -1, lifetimeDays: 90 } }, 'ready blocking ready', 'Expired'],
  [{ certificate: { remainingDays: 9, lifetimeDays: 90 } }, 'ready warning ready', '9 more days'],
  [{ acme: { failure: FAILURE } }, 'ready warning ready', FAILURE.remedy],
  [
    { probeFailure: { step: 'tcp', reason: 'getaddrinfo ENOTFOUND' } },
    'blocking ready warning',
    'DNS',
  ],
  [{ probeFailure: { step: 'tcp', reason: 'ECONNREFUSED' } }, 'ready ready blocking', 'firewall'],
  [{ probeFailure: { step: 'mqtt', reason: 'closed' } }, 'ready ready blocking', 'proxy'],
])('rates the address, certificate and port for %j as %s', (changes, statuses, expectedText) => {
  const outcomes = [checkAddress, checkCertificate, checkPort].map((runCheck) =>
    runCheck({ ...READY_FACTS, ...changes } as never),
  );
  expect(outcomes.map(({ status }) => status).join(' ')).toBe(statuses);
  expect(JSON.stringify(outcomes)).toContain(expectedText);
  for (const { status, nextStep } of outcomes)
    expect(nextStep === undefined).toBe(status === 'ready');
});

it.each([
  [{}, 1, 'ready', 'APP_SECRET'],
  [{}, 12, 'warning', '12 days ago'],
  [{ backups: [] }, 0, 'warning', 'None yet'],
  [{ isPgDumpInstalled: false }, 1, 'warning', 'pg_dump is not installed'],
  [{ directory: null }, 1, 'warning', 'BACKUP_DIRECTORY'],
  [{ failure: FAILURE }, 1, 'warning', FAILURE.remedy],
])('rates the backups for %j after %i days as %s', (changes, ageDays, status, expectedText) => {
  const backups = [{ createdAt: new Date(0).toISOString() }];
  const backupStatus = { directory: 'backups', isPgDumpInstalled: true, failure: null, backups };
  const outcome = checkBackups({ ...backupStatus, ...changes } as never, ageDays * DAY_MS);
  expect(outcome.status).toBe(status);
  expect(JSON.stringify(outcome)).toContain(expectedText);
});

it('reports the state of a server with default settings', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { api } = await insertAdmin(server);

  const { checks } = await api.runServerChecks();
  const { databaseByteCount, disk, signupPolicy } = await api.getServerStatus();

  expect(checks.map(({ status }) => status)).toEqual([
    'blocking',
    'blocking',
    'blocking',
    'ready',
    'warning',
  ]);
  expect(signupPolicy).toBe('open');
  expect(databaseByteCount).toBeGreaterThan(1_000_000);
  expect(disk.freeByteCount).toBeLessThan(disk.totalByteCount);
});
