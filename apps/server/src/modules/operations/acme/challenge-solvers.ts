import acme, { type Authorization } from 'acme-client';
import type { Logger } from 'pino';
import type { AcmeDnsConfig } from '../../../platform/config/acme-config';
import type { AcmeStore } from '../../identities';
import { waitForTxtRecord } from './dns-lookup';
import { TXT_PUBLISHER_BY_PROVIDER } from './dns-providers';

/** One way to prove control of a host name. */
export interface ChallengeSolver {
  type: 'tls-alpn-01' | 'dns-01';
  /** Returns the function that removes the response. */
  publishResponse(
    authorization: Authorization,
    keyAuthorization: string,
  ): Promise<() => Promise<unknown>>;
  waitUntilVisible?(host: string, keyAuthorization: string): Promise<void>;
  describeRemedy(host: string): string;
}

export function createAlpnSolver(acmeStore: AcmeStore): ChallengeSolver {
  return {
    type: 'tls-alpn-01',
    async publishResponse(authorization, keyAuthorization) {
      const [key, cert] = await acme.crypto.createAlpnCertificate(authorization, keyAuthorization);
      await acmeStore.saveSecret('challenge', { cert: cert.toString(), key: key.toString() });
      return () => acmeStore.deleteSecret('challenge');
    },
    describeRemedy: (host) =>
      `Port 443 of ${host} must lead from the internet to HTTPS_PORT. For a server on a LAN, set ACME_DNS_PROVIDER.`,
  };
}

function getRecordName(host: string): string {
  return `_acme-challenge.${host}`;
}

export function createDnsSolver(
  config: AcmeDnsConfig,
  logger: Logger,
  signal: AbortSignal,
): ChallengeSolver {
  const publishRecord = TXT_PUBLISHER_BY_PROVIDER[config.provider];
  return {
    type: 'dns-01',
    publishResponse: ({ identifier }, value) =>
      publishRecord({ name: getRecordName(identifier.value), value }, config, signal),
    async waitUntilVisible(host, value) {
      const name = getRecordName(host);
      if (await waitForTxtRecord({ name, value }, config.resolvers, signal)) return;
      // A network that blocks or redirects DNS hides the record from the server, but not from the CA.
      logger.warn(
        { recordName: name },
        'TXT record is not visible from here; asking the CA anyway',
      );
    },
    describeRemedy: (host) =>
      `Check that the public name servers of ${host} are those of ${config.provider}.`,
  };
}
