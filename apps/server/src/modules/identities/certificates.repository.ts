import type { Database, Tables } from '../../platform/database/database';

type StoredAuthority = Tables['certificateAuthority'];

const AUTHORITY_COLUMNS = ['certificatePem', 'encryptedPrivateKey'] as const;

export class CertificateRepository {
  constructor(private readonly database: Database) {}

  findAuthority(): Promise<StoredAuthority | undefined> {
    return this.selectAuthority().executeTakeFirst();
  }

  /** Returns the stored authority, which is another process's if that one inserted first. */
  async insertAuthority(authority: StoredAuthority): Promise<StoredAuthority> {
    await this.database
      .insertInto('certificateAuthority')
      .values(authority)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return this.selectAuthority().executeTakeFirstOrThrow();
  }

  /** Returns the stored certificate, which is another process's if that one replaced it first. */
  async replaceCertificate(previousPem: string, certificatePem: string): Promise<string> {
    await this.database
      .updateTable('certificateAuthority')
      .set({ certificatePem })
      .where('certificatePem', '=', previousPem)
      .execute();
    return (await this.selectAuthority().executeTakeFirstOrThrow()).certificatePem;
  }

  private selectAuthority() {
    return this.database.selectFrom('certificateAuthority').select(AUTHORITY_COLUMNS);
  }
}
