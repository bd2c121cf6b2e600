import type { Database } from '../../platform/database/database';
import { SecretCipher } from '../../platform/secret-cipher';
import type { TlsCredentials } from '../../platform/tls/server-certificate';

export interface AcmeCertificate extends TlsCredentials {
  directoryUrl: string;
  hosts: string[];
  /** By the server's clock. */
  obtainedAtMs: number;
}

interface AcmeSecrets {
  accountKey: string;
  certificate: AcmeCertificate;
  /** Of TLS-ALPN-01. The CA may connect to another process than the one that orders. */
  challenge: TlsCredentials;
}

/** What the server processes share for ACME, encrypted. */
export class AcmeStore {
  private readonly cipher: SecretCipher;

  constructor(
    private readonly database: Database,
    appSecret: string,
  ) {
    this.cipher = new SecretCipher(appSecret, 'acme');
  }

  async findSecret<Name extends keyof AcmeSecrets>(
    name: Name,
  ): Promise<AcmeSecrets[Name] | undefined> {
    const row = await this.database
      .selectFrom('acmeSecrets')
      .select('encryptedValue')
      .where('name', '=', name)
      .executeTakeFirst();
    if (row === undefined) return undefined;
    return JSON.parse(await this.cipher.decryptText(row.encryptedValue)) as AcmeSecrets[Name];
  }

  async saveSecret<Name extends keyof AcmeSecrets>(
    name: Name,
    value: AcmeSecrets[Name],
  ): Promise<void> {
    const encryptedValue = await this.cipher.encryptText(JSON.stringify(value));
    await this.database
      .insertInto('acmeSecrets')
      .values({ name, encryptedValue })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ encryptedValue }))
      .execute();
  }

  async deleteSecret(name: keyof AcmeSecrets): Promise<void> {
    await this.database.deleteFrom('acmeSecrets').where('name', '=', name).execute();
  }
}
