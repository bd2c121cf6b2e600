import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Clock, Timer } from '../clock';

/** PEM text, named as in the options of `node:tls`. `cert` is the whole chain, leaf first. */
interface TlsCredentials {
  cert: string;
  key: string;
}

export interface CertificateSource {
  reloadIntervalMs: number;
  loadCredentials(): Promise<TlsCredentials>;
}

/** The current certificate of the TLS listeners. */
export class ServerCertificate extends EventEmitter<{ renewal: [TlsCredentials] }> {
  private credentials: TlsCredentials | undefined;
  private reloadTimer: Timer | undefined;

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

  private async reloadCredentials(): Promise<void> {
    const credentials = await this.source.loadCredentials();
    if (credentials.cert === this.credentials?.cert) return;
    this.emit('renewal', credentials);
    this.credentials = credentials;
    this.logger.info('Server certificate renewed');
  }
}
