import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY_MS } from '../../platform/clock';
import { PRODUCT_NAME, type Config } from '../../platform/config/config';
import { ConfigError } from '../../platform/config/config-error';
import { getErrorMessage } from '../../platform/errors';
import type { CertificateSource, TlsCredentials } from '../../platform/tls/server-certificate';
import type { AcmeStore } from './acme-store';
import type { CertificateService } from './certificates.service';

const RELOAD_INTERVAL_MS = 5000;
const RENEWAL_AGE_MS = 20 * DAY_MS;

/** Polls, because certbot replaces symbolic links, which file watchers do not follow. */
function createFileSource(files: NonNullable<Config['tlsFiles']>): CertificateSource {
  return {
    reloadIntervalMs: RELOAD_INTERVAL_MS,
    async loadCredentials() {
      try {
        const cert = await readFile(files.certificatePath, 'utf8');
        const key = await readFile(files.keyPath, 'utf8');
        if (!new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) {
          throw new Error('the key belongs to another certificate');
        }
        return { cert, key };
      } catch (error) {
        const problem = 'TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key';
        throw new ConfigError([`${problem}: reason=${getErrorMessage(error)}`], { cause: error });
      }
    },
  };
}

/** Uses the system time instead of a timer, which would not notice a correction of the clock. */
function isRenewalDue({ cert }: TlsCredentials): boolean {
  const ageMs = Date.now() - Date.parse(new X509Certificate(cert).validFrom);
  return ageMs < 0 || ageMs > RENEWAL_AGE_MS;
}

function createDeviceCaSource(
  { mqttPublicHost, publicHost }: Config,
  certificateService: CertificateService,
): CertificateSource {
  const serverHosts = [...new Set([mqttPublicHost, publicHost, 'localhost', '127.0.0.1'])];
  let credentials: TlsCredentials | undefined;
  return {
    reloadIntervalMs: RELOAD_INTERVAL_MS,
    async loadCredentials() {
      if (credentials && !isRenewalDue(credentials)) return credentials;
      const subject = { commonName: PRODUCT_NAME, serverHosts };
      const { certificatePem, privateKeyPem } = await certificateService.issueCredentials(subject);
      // Without the CA in the chain, OpenSSL builds and verifies the chain in every handshake.
      const cert = certificatePem + (await certificateService.getCaCertificatePem());
      credentials = { cert, key: privateKeyPem };
      return credentials;
    },
  };
}

/** Serves `initialSource` until a process has stored a certificate for one of `hosts`. */
function createAcmeSource(
  hosts: string[],
  acmeStore: AcmeStore,
  initialSource: CertificateSource,
): CertificateSource {
  return {
    reloadIntervalMs: RELOAD_INTERVAL_MS,
    async loadCredentials() {
      const certificate = await acmeStore.findSecret('certificate');
      return certificate?.hosts.some((host) => hosts.includes(host))
        ? { cert: certificate.cert, key: certificate.key }
        : initialSource.loadCredentials();
    },
    loadChallenge: () => acmeStore.findSecret('challenge'),
  };
}

export function selectCertificateSource(
  config: Config,
  certificateService: CertificateService,
  acmeStore: AcmeStore,
): CertificateSource {
  if (config.tlsFiles) return createFileSource(config.tlsFiles);
  const deviceCaSource = createDeviceCaSource(config, certificateService);
  return config.acme
    ? createAcmeSource(config.acme.hosts, acmeStore, deviceCaSource)
    : deviceCaSource;
}
