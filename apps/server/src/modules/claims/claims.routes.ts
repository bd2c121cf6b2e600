import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { ClaimService } from './claims.service';

export function registerClaimRoutes(app: HttpApp, claimService: ClaimService): void {
  registerEndpoint(app, endpoints.getClaimReadiness, () => claimService.getReadiness());

  registerEndpoint(app, endpoints.initiateClaim, ({ userId, body }) =>
    claimService.initiateClaim(userId, body.mac_addr),
  );

  registerEndpoint(app, endpoints.verifyClaim, ({ userId, body }) =>
    claimService.verifyClaim(userId, body.csr),
  );
}
