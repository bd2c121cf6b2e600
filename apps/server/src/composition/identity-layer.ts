import type { Infrastructure } from '../infrastructure/infrastructure';
import { CertificateRepository } from '../modules/certificates/certificates.repository';
import { CertificateService } from '../modules/certificates/certificates.service';
import { registerClaimRoutes } from '../modules/claims/claims.routes';
import { ClaimService } from '../modules/claims/claims.service';
import { IdentityRepository } from '../modules/identities/identities.repository';
import { IdentityService } from '../modules/identities/identities.service';
import { ServerCertificate } from '../tls/server-certificate';
import { selectCertificateSource } from '../tls/server-certificate-sources';
import type { Layer } from './layer';

export interface IdentityLayer extends Layer {
  certificateService: CertificateService;
  identityService: IdentityService;
  serverCertificate: ServerCertificate;
}

export function createIdentityLayer(infrastructure: Infrastructure): IdentityLayer {
  const { config, logger, clock, database, eventBus, createRateLimiter } = infrastructure;
  const certificateRepository = new CertificateRepository(database);
  const certificateService = new CertificateService(certificateRepository, config.appSecret);
  const identityService = new IdentityService(
    new IdentityRepository(database),
    certificateService,
    eventBus,
    clock,
  );
  const certificateSource = selectCertificateSource(config, certificateService);
  const serverCertificate = new ServerCertificate(certificateSource, clock, logger);
  const claimService = new ClaimService(
    identityService,
    serverCertificate,
    config,
    createRateLimiter,
  );

  return {
    certificateService,
    identityService,
    serverCertificate,
    registerRoutes: (app) => registerClaimRoutes(app, claimService),
    retentionTasks: [
      { name: 'claims', deleteExpiredRows: (now) => identityService.deleteUnfinishedClaims(now) },
    ],
    start: () => serverCertificate.startReloading(),
    stop: () => serverCertificate.stopReloading(),
  };
}
