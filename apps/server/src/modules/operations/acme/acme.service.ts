import { X509Certificate } from 'node:crypto';
import type { AcmeStatus } from '@sdc/contracts';
import type { AcmeConfig } from '../../../platform/config/acme-config';
import type { AcmeCertificate, IdentitiesModule } from '../../identities';
import { MaintenanceTask, type MaintenanceDependencies } from '../maintenance-task';

function describeCertificate({ cert }: AcmeCertificate) {
  const { issuer, validFrom, validTo } = new X509Certificate(cert);
  const expiryTimeMs = Date.parse(validTo);
  // A fraction, since CAs are shortening the lifetime.
  const renewalPeriodMs = (expiryTimeMs - Date.parse(validFrom)) / 3;
  return { issuer, expiryTimeMs, renewalPeriodMs, renewalTimeMs: expiryTimeMs - renewalPeriodMs };
}

function formatCertificate(certificate: AcmeCertificate): AcmeStatus['certificate'] {
  const { issuer, expiryTimeMs, renewalTimeMs } = describeCertificate(certificate);
  return {
    issuer: (/^O=(.+)/m.exec(issuer) ?? /^CN=(.+)/m.exec(issuer))?.[1] ?? issuer,
    expiresAt: new Date(expiryTimeMs).toISOString(),
    renewsAt: new Date(renewalTimeMs).toISOString(),
  };
}

/** Obtains and renews the certificate of the TLS listeners. */
export class AcmeService {
  readonly task: MaintenanceTask;

  constructor(
    private readonly config: AcmeConfig,
    private readonly identities: Pick<IdentitiesModule, 'acmeStore' | 'serverCertificate'>,
    private readonly dependencies: MaintenanceDependencies,
  ) {
    this.task = new MaintenanceTask(
      {
        name: 'certificate',
        settings: config,
        failureTitle: 'The server could not get a new certificate',
        defaultRemedy: 'Check PUBLIC_URL, ACME_EMAIL and ACME_DIRECTORY_URL.',
        isDue: () => this.isOrderDue(),
        runTask: (stopSignal) => this.obtainCertificate(stopSignal),
      },
      dependencies,
    );
  }

  async getStatus(): Promise<AcmeStatus> {
    const certificate = await this.findCertificate();
    return {
      hosts: this.config.hosts,
      certificate: certificate ? formatCertificate(certificate) : null,
      failure: await this.task.getFailure(),
    };
  }

  /** Ignores a certificate that was ordered for other hosts or from another CA. */
  private async findCertificate(): Promise<AcmeCertificate | undefined> {
    const { directoryUrl, hosts } = this.config;
    const certificate = await this.identities.acmeStore.findSecret('certificate');
    if (certificate?.directoryUrl !== directoryUrl) return undefined;
    return hosts.every((host) => certificate.hosts.includes(host)) ? certificate : undefined;
  }

  private async isOrderDue(): Promise<boolean> {
    const certificate = await this.findCertificate();
    if (certificate === undefined) return true;
    const { renewalPeriodMs, renewalTimeMs } = describeCertificate(certificate);
    const timeMs = this.dependencies.clock.getTimeMs();
    // To a clock that is far ahead, every new certificate seems due.
    const isRecent = Math.abs(timeMs - certificate.obtainedAtMs) < renewalPeriodMs / 10;
    return timeMs >= renewalTimeMs && !isRecent;
  }

  private async obtainCertificate(stopSignal: AbortSignal): Promise<void> {
    const { acmeStore, serverCertificate } = this.identities;
    const { clock, logger } = this.dependencies;
    const { directoryUrl, hosts } = this.config;
    logger.info({ hosts, directoryUrl }, 'Ordering a certificate');
    // The ACME library stays out of memory until an order is due.
    const { orderCertificate } = await import('./order-certificate');
    const credentials = await orderCertificate(this.config, { acmeStore, logger, stopSignal });
    const certificate = { ...credentials, directoryUrl, hosts, obtainedAtMs: clock.getTimeMs() };
    await acmeStore.saveSecret('certificate', certificate);
    await serverCertificate.reloadCredentials();
    logger.info({ hosts, ...formatCertificate(certificate) }, 'Certificate obtained');
  }
}
