import { endpoints } from '@sdc/contracts';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import { ServerCertificate } from '../../platform/tls/server-certificate';
import { AcmeStore } from './acme-store';
import { CertificateRepository } from './certificates.repository';
import { CertificateService } from './certificates.service';
import { ClaimService } from './claims.service';
import { IdentityRepository } from './identities.repository';
import { IdentityService } from './identities.service';
import { NodeAuthenticator } from './node-authenticator';
import { selectCertificateSource } from './server-certificate-sources';

export type { AcmeCertificate } from './acme-store';
export type { NodeCredentials } from './identities.service';
export { certificateRevocationChannel } from './node-authenticator';
export { findStockFirmwareProblems, isLoopbackHost } from './stock-firmware';
export type { AcmeStore, IdentityService };

export type IdentitiesModule = ReturnType<typeof createIdentitiesModule>;

/** The device CA, claiming and factory credentials. */
export function createIdentitiesModule(platform: Platform) {
  const { clock, config, createRateLimiter, database, eventBus, lifecycle, logger } = platform;
  const certificateRepository = new CertificateRepository(database);
  const certificateService = new CertificateService(
    certificateRepository,
    config.appSecret,
    logger,
  );
  const identityRepository = new IdentityRepository(database);
  const identityService = new IdentityService(
    identityRepository,
    certificateService,
    new NodeAuthenticator(identityRepository, platform),
    eventBus,
    clock,
  );
  const acmeStore = new AcmeStore(database, config.appSecret);
  const certificateSource = selectCertificateSource(config, certificateService, acmeStore);
  const serverCertificate = new ServerCertificate(certificateSource, clock, logger);
  const claimService = new ClaimService(
    identityService,
    serverCertificate,
    config,
    createRateLimiter,
  );

  lifecycle.addRoutes((app) => {
    registerEndpoint(app, endpoints.getClaimReadiness, () => claimService.getReadiness());
    registerEndpoint(app, endpoints.initiateClaim, ({ userId, body }) =>
      claimService.initiateClaim(userId, body.mac_addr),
    );
    registerEndpoint(app, endpoints.verifyClaim, ({ userId, body }) =>
      claimService.verifyClaim(userId, body.csr),
    );
  });
  lifecycle.addRetentionTask('claims', (time) => identityService.deleteUnfinishedClaims(time));
  lifecycle.addComponent({
    start: () => serverCertificate.startReloading(),
    stop: () => serverCertificate.stopReloading(),
  });
  return { acmeStore, certificateService, identityService, serverCertificate };
}
