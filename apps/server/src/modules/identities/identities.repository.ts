import { X509Certificate } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { acquireAdvisoryLock } from '../../platform/database/transaction';

interface StoredCertificate {
  certificatePem: string;
  certificateFingerprint: string;
}

export interface OwnerAssignment {
  nodeIds: readonly string[];
  userId: string;
}

interface NewIdentity {
  id: string;
  claimedAt: Date;
}

export function describeCertificate(certificatePem: string): StoredCertificate {
  const certificateFingerprint = new X509Certificate(certificatePem).fingerprint256;
  return { certificatePem, certificateFingerprint };
}

export class IdentityRepository {
  constructor(private readonly database: Database) {}

  /** Serializes the transactions that read and then change the certificate of `nodeId`. */
  runExclusively<Result>(
    nodeId: string,
    changeIdentity: (repository: IdentityRepository) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction().execute(async (transaction) => {
      await acquireAdvisoryLock(transaction, `identity:${nodeId}`);
      return changeIdentity(new IdentityRepository(transaction));
    });
  }

  /** Returns the claimant's existing node id for the MAC address, or else the id of `claim`. */
  async upsertClaim(claim: NewIdentity & { claimantUserId: string; macAddress: string }) {
    const { id } = await this.database
      .insertInto('nodeIdentities')
      .values(claim)
      .onConflict((conflict) =>
        conflict
          .columns(['claimantUserId', 'macAddress'])
          .doUpdateSet({ claimedAt: claim.claimedAt }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  async insertIdentities(identities: (NewIdentity & StoredCertificate)[]): Promise<void> {
    await this.database.insertInto('nodeIdentities').values(identities).execute();
  }

  /** Returns false unless `userId` is the claimant of the node. */
  async replaceCertificate(nodeId: string, userId: string, certificate: StoredCertificate) {
    const { numUpdatedRows } = await this.database
      .updateTable('nodeIdentities')
      .set(certificate)
      .where('id', '=', nodeId)
      .where('claimantUserId', '=', userId)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  /** Returns false if the identity is revoked. */
  async upsertCertificate(identity: NewIdentity, certificate: StoredCertificate): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await this.database
      .insertInto('nodeIdentities')
      .values({ ...identity, ...certificate })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(certificate)
          .where('nodeIdentities.revokedAt', 'is', null),
      )
      .executeTakeFirst();
    return numInsertedOrUpdatedRows === 1n;
  }

  async insertIdentityIfMissing(identity: NewIdentity): Promise<void> {
    await this.database
      .insertInto('nodeIdentities')
      .values(identity)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async clearOtherClaimants(transaction: Database, { nodeIds, userId }: OwnerAssignment) {
    await transaction
      .updateTable('nodeIdentities')
      .set({ claimantUserId: null })
      .where('id', '=', sql<string>`any(${nodeIds})`)
      .where('claimantUserId', '<>', userId)
      .execute();
  }

  async revokeIdentity(nodeId: string, revokedAt: Date): Promise<boolean> {
    const { numUpdatedRows } = await this.database
      .updateTable('nodeIdentities')
      .set({ revokedAt, claimantUserId: null, certificatePem: null, certificateFingerprint: null })
      .where('id', '=', nodeId)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  /** Returns the node id of each fingerprint, or null, in the same order. */
  async findNodeIds(fingerprints: readonly string[]): Promise<(string | null)[]> {
    const identities = await this.database
      .selectFrom('nodeIdentities')
      .select(['id', 'certificateFingerprint'])
      .where('certificateFingerprint', '=', sql<string>`any(${fingerprints})`)
      .execute();
    const nodeIds = new Map(identities.map((row) => [row.certificateFingerprint, row.id]));
    return fingerprints.map((fingerprint) => nodeIds.get(fingerprint) ?? null);
  }

  async findCertificatePem(nodeId: string): Promise<string | null> {
    const identity = await this.database
      .selectFrom('nodeIdentities')
      .select('certificatePem')
      .where('id', '=', nodeId)
      .executeTakeFirst();
    return identity?.certificatePem ?? null;
  }

  async deleteIdentity(nodeId: string): Promise<void> {
    await this.database.deleteFrom('nodeIdentities').where('id', '=', nodeId).execute();
  }

  async deleteUnfinishedClaims(cutoffTime: Date): Promise<void> {
    await this.database
      .deleteFrom('nodeIdentities')
      .where('certificatePem', 'is', null)
      .where('revokedAt', 'is', null)
      .where('claimedAt', '<=', cutoffTime)
      .execute();
  }
}
