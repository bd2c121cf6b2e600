import { X509Certificate } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Clock, Timer } from '../clock';
import { isWithinValidity } from './certificate-chain';

/** PEM text, named as in the options of `node:tls`. `cert` is the whole chain, leaf first. */
export interface TlsCredentials {
  cert: string;
  key: string;
}

export interface CertificateSource {
  reloadIntervalMs: number;
  loadCredentials(): Promise<TlsCredentials>;
  loadChallenge?(): Promise<TlsCredentials | undefined>;
}

/** The current certificate of the TLS listeners. */
export class ServerCertificate extends EventEmitter<{ renewal: [TlsCredentials] }> {
  private credentials: TlsCredentials | undefined;
  private reloadTimer: Timer | undefined;
  private wasValid = true;

  constructor(
    private readonly source: CertificateSource,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {
    super();
  }

  async getCredentials(): Promise<TlsCredentials> {
    return (this.credentials ??= await this.source.loadCredentials());
  }

  /** Returns the certificate of the TLS-ALPN-01 challenge that is in progress, if there is one. */
  async loadChallenge(): Promise<TlsCredentials | undefined> {
    return this.source.loadChallenge?.();
  }

  startReloading(): void {
    const { reloadIntervalMs } = this.source;
    this.reloadTimer = this.clock.startInterval(reloadIntervalMs, () => {
      this.reloadCredentials().catch((error: unknown) => {
        this.logger.warn(
          { err: error },
          'Server certificate reload failed; keeping the previous one',
        );
      });
    });
  }

  stopReloading(): void {
    this.reloadTimer?.cancel();
  }

  private checkValidity({ cert }: TlsCredentials): void {
    const certificate = new X509Certificate(cert);
    const isValid = isWithinValidity(certificate);
    if (this.wasValid && !isValid) {
      const { validFrom, validTo } = certificate;
      this.logger.error(
        { validFrom, validTo },
        'Server certificate is not valid at the system time',
      );
    }
    this.wasValid = isValid;
  }

  async reloadCredentials(): Promise<void> {
    if (this.credentials) this.checkValidity(this.credentials);
    const credentials = await this.source.loadCredentials();
    if (credentials.cert === this.credentials?.cert) return;
    this.emit('renewal', credentials);
    this.credentials = credentials;
    this.logger.info('Server certificate renewed');
  }
}
