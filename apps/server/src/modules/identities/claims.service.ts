import type { ClaimReadiness } from '@sdc/contracts';
import { DAY_MS } from '../../platform/clock';
import type { Config } from '../../platform/config/config';
import type { RateLimiter, RateLimiterFactory } from '../../platform/rate-limiter';
import { parseCertificateChain } from '../../platform/tls/certificate-chain';
import type { ServerCertificate } from '../../platform/tls/server-certificate';
import type { IdentityService } from './identities.service';
import { findStockFirmwareProblems } from './stock-firmware';

const CLAIM_LIMIT = { limit: 2000, windowMs: DAY_MS };

/** Assisted claiming: the app relays two requests of a board, which receives its identity. */
export class ClaimService {
  private readonly initiationLimiter: RateLimiter;
  private readonly verificationLimiter: RateLimiter;

  constructor(
    private readonly identityService: IdentityService,
    private readonly serverCertificate: ServerCertificate,
    private readonly config: Pick<Config, 'mqttPublicHost' | 'mqttPublicPort'>,
    createRateLimiter: RateLimiterFactory,
  ) {
    this.initiationLimiter = createRateLimiter({ name: 'claim-initiations', ...CLAIM_LIMIT });
    this.verificationLimiter = createRateLimiter({ name: 'claim-verifications', ...CLAIM_LIMIT });
  }

  async getReadiness(): Promise<ClaimReadiness> {
    const { mqttPublicHost: host, mqttPublicPort: port } = this.config;
    const { cert } = await this.serverCertificate.getCredentials();
    const problems = findStockFirmwareProblems({ host, port }, parseCertificateChain(cert));
    return { mqttHost: host, mqttPort: port, problems };
  }

  async initiateClaim(userId: string, macAddress: string): Promise<{ node_id: string }> {
    await this.initiationLimiter.consumeQuota(userId);
    return { node_id: await this.identityService.reserveNodeId(userId, macAddress) };
  }

  async verifyClaim(userId: string, csrPem: string) {
    await this.verificationLimiter.consumeQuota(userId);
    const certificate = await this.identityService.issueCertificate(userId, csrPem);
    return { certificate, mqtt_host: this.config.mqttPublicHost };
  }
}
