import { X509Certificate } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import type { ServerCheck, ServerStatus } from '@sdc/contracts';
import { sql } from 'kysely';
import { DAY_MS } from '../../../platform/clock';
import { SERVER_VERSION } from '../../../platform/config/config';
import type { Platform } from '../../../platform/platform';
import { parseCertificateChain } from '../../../platform/tls/certificate-chain';
import type { AccountsModule } from '../../accounts';
import { findStockFirmwareProblems, isLoopbackHost, type IdentitiesModule } from '../../identities';
import type { OperationsModule } from '../../operations';
import { checkAddress, checkCertificate, checkPort, type EndpointFacts } from './endpoint-checks';
import { checkBackups, checkMail } from './operation-checks';
import { probeEndpoint } from './probe-endpoint';

type ServerStatusDependencies = Pick<Platform, 'clock' | 'config' | 'database'> &
  Pick<AccountsModule, 'mailService' | 'signupPolicyService'> &
  Pick<IdentitiesModule, 'identityService' | 'serverCertificate'> &
  Pick<OperationsModule, 'acmeService' | 'backupService'>;

export class ServerStatusService {
  constructor(private readonly dependencies: ServerStatusDependencies) {}

  async getStatus(): Promise<ServerStatus> {
    const { backupService, config, database, signupPolicyService } = this.dependencies;
    const { bavail, blocks, bsize } = await statfs(process.cwd());
    const { databaseByteCount } = await database
      .selectNoFrom(sql<number>`pg_database_size(current_database())`.as('databaseByteCount'))
      .executeTakeFirstOrThrow();
    return {
      version: SERVER_VERSION,
      signupPolicy: await signupPolicyService.getPolicy(),
      signupAllowlist: config.signupAllowlist,
      databaseByteCount,
      disk: { freeByteCount: bavail * bsize, totalByteCount: blocks * bsize },
      backups: await backupService.listBackups(),
    };
  }

  async runChecks(): Promise<ServerCheck[]> {
    const { backupService, clock, config, mailService } = this.dependencies;
    const [facts, mailOutcome, backupStatus] = await Promise.all([
      this.collectEndpointFacts(),
      checkMail(config.mail, mailService),
      backupService.getStatus(),
    ]);
    return [
      { id: 'address', ...checkAddress(facts) },
      { id: 'certificate', ...checkCertificate(facts) },
      { id: 'port', ...checkPort(facts) },
      { id: 'mail', ...mailOutcome },
      { id: 'backup', ...checkBackups(backupStatus, clock.getTimeMs()) },
    ];
  }

  private async collectEndpointFacts(): Promise<EndpointFacts> {
    const { acmeService, clock, config, identityService, serverCertificate } = this.dependencies;
    const endpoint = { host: config.mqttPublicHost, port: config.mqttPublicPort };
    const probe = isLoopbackHost(endpoint.host)
      ? null
      : await identityService.runWithTemporaryIdentity((credentials) =>
          probeEndpoint(endpoint, credentials),
        );
    const { cert } = await serverCertificate.getCredentials();
    const { validFrom, validTo } = new X509Certificate(cert);
    return {
      ...endpoint,
      problems: findStockFirmwareProblems(endpoint, parseCertificateChain(cert)),
      probeFailure: probe?.failure ?? null,
      certificate: {
        remainingDays: (Date.parse(validTo) - clock.getTimeMs()) / DAY_MS,
        lifetimeDays: (Date.parse(validTo) - Date.parse(validFrom)) / DAY_MS,
      },
      acme: (await acmeService?.getStatus()) ?? null,
    };
  }
}
