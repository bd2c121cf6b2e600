import { randomBytes, X509Certificate, type KeyObject } from 'node:crypto';
import type { TLSSocket } from 'node:tls';
import { DAY_MS, type Clock } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import type { TransactionScope } from '../../platform/database/transaction';
import { ServiceError } from '../../platform/errors';
import type { EventBus } from '../../platform/events/event-bus';
import type { CertificateService, KeyAndCertificate } from './certificates.service';
import {
  describeCertificate,
  IdentityRepository,
  type OwnerAssignment,
} from './identities.repository';
import { certificateRevocationChannel, type NodeAuthenticator } from './node-authenticator';

const UNFINISHED_CLAIM_RETENTION_MS = DAY_MS;

export interface NodeCredentials extends KeyAndCertificate {
  nodeId: string;
}

function generateNodeId(): string {
  return randomBytes(11).toString('hex');
}

/** Binds each node id to one valid certificate. Ownership is a separate record. */
export class IdentityService {
  constructor(
    private readonly identityRepository: IdentityRepository,
    private readonly certificateService: CertificateService,
    private readonly nodeAuthenticator: NodeAuthenticator,
    private readonly eventBus: EventBus,
    private readonly clock: Clock,
  ) {}

  /** Nothing proves a MAC address, so it selects only among the user's own identities. */
  reserveNodeId(userId: string, macAddress: string): Promise<string> {
    return this.identityRepository.upsertClaim({
      id: generateNodeId(),
      claimantUserId: userId,
      macAddress,
      claimedAt: this.clock.getDate(),
    });
  }

  /** Signs the request for a node id reserved by `userId`, and revokes the previous certificate. */
  async issueCertificate(userId: string, csrPem: string): Promise<string> {
    const subject = await this.certificateService.parseCertificateRequest(csrPem);
    const nodeId = subject.commonName;
    const certificatePem = await this.identityRepository.runExclusively(
      nodeId,
      async (repository) => {
        const previousPem = await repository.findCertificatePem(nodeId);
        const previousCertificate = previousPem ? new X509Certificate(previousPem) : undefined;
        const pem = await this.certificateService.signCertificate({
          ...subject,
          previousCertificate,
        });
        if (await repository.replaceCertificate(nodeId, userId, describeCertificate(pem)))
          return pem;
        throw new ServiceError('forbidden', `Caller may not claim this node: commonName=${nodeId}`);
      },
    );
    this.eventBus.publishMessage(certificateRevocationChannel, { nodeId });
    return certificatePem;
  }

  /** For a board that is flashed instead of claimed. It can connect after `registerCredentials`. */
  async generateCredentials(nodeId = generateNodeId()): Promise<NodeCredentials> {
    return { nodeId, ...(await this.certificateService.issueCredentials({ commonName: nodeId })) };
  }

  /** The private keys are not stored. */
  registerCredentials(credentialsList: NodeCredentials[]): Promise<void> {
    const claimedAt = this.clock.getDate();
    return this.identityRepository.insertIdentities(
      credentialsList.map(({ nodeId, certificatePem }) => ({
        id: nodeId,
        claimedAt,
        ...describeCertificate(certificatePem),
      })),
    );
  }

  /** Returns the node id of the client certificate, or null if it is no longer valid. */
  async authenticateSocket(socket: TLSSocket): Promise<string | null> {
    const certificate = socket.getPeerX509Certificate();
    return certificate ? this.nodeAuthenticator.authenticateCertificate(certificate) : null;
  }

  async findPublicKey(nodeId: string): Promise<KeyObject | null> {
    const certificatePem = await this.identityRepository.findCertificatePem(nodeId);
    return certificatePem === null ? null : new X509Certificate(certificatePem).publicKey;
  }

  /**
   * Belongs in every transaction that starts an ownership. Once another user has owned a node, its
   * claimant must never get a certificate for it again.
   */
  recordOwner(transaction: Database, assignment: OwnerAssignment): Promise<void> {
    return this.identityRepository.clearOtherClaimants(transaction, assignment);
  }

  /** Permanently bars the node id from connecting. Returns false if it is unknown. */
  async revokeIdentity(scope: TransactionScope, nodeId: string, { allowUnknown = false } = {}) {
    const repository = new IdentityRepository(scope.transaction);
    const now = this.clock.getDate();
    if (allowUnknown) {
      await repository.insertIdentityIfMissing({ id: nodeId, claimedAt: now });
    }
    if (!(await repository.revokeIdentity(nodeId, now))) return false;
    scope.addCommitCallback(() =>
      this.eventBus.publishMessage(certificateRevocationChannel, { nodeId }),
    );
    return true;
  }

  /** The id differs in form from a node id, so a connection cannot restore the deleted identity. */
  async runWithTemporaryIdentity<Result>(
    runProbe: (credentials: NodeCredentials) => Promise<Result>,
  ): Promise<Result> {
    const credentials = await this.generateCredentials(`probe-${generateNodeId()}`);
    await this.registerCredentials([credentials]);
    return runProbe(credentials).finally(() =>
      this.identityRepository.deleteIdentity(credentials.nodeId),
    );
  }

  deleteUnfinishedClaims(now: Date): Promise<void> {
    const cutoffTime = new Date(now.getTime() - UNFINISHED_CLAIM_RETENTION_MS);
    return this.identityRepository.deleteUnfinishedClaims(cutoffTime);
  }
}
