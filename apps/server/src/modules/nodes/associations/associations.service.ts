import { constants, hash, randomBytes, randomUUID, verify, type KeyObject } from 'node:crypto';
import type { Association, CreatedAssociation, SetupSettings } from '@sdc/contracts';
import { DAY_MS, MINUTE_MS } from '../../../platform/clock';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { IdentityService } from '../../identities';
import type { NodeRequest } from '../access/node-access.service';
import type { NodeEvents } from '../node-events';
import type { LockedNode } from '../node-states.repository';
import type { NodeTransaction, NodeTransactionRunner } from '../node-transaction';
import type { OwnershipService } from '../ownerships/ownerships.service';
import { AssociationRepository, type AssociationRow } from './associations.repository';
import { SetupProgressRepository } from './setup-progress.repository';

/** The app's request and the node's proof must arrive within this time of each other. */
const ASSOCIATION_LIFETIME_MS = 10 * MINUTE_MS;
const CHALLENGE_BYTE_COUNT = 32;

/** What a node publishes after it has received a user id and a secret from the app. */
export interface SecretReport {
  /** Unverified: anybody who can provision the board chooses it. */
  userId: string;
  secretKey: string;
  /** True if `userId` differs from the one that the node had stored. */
  isNewUser: boolean;
}

interface AssociationDependencies extends Pick<Platform, 'database' | 'clock'> {
  events: NodeEvents;
  identityService: IdentityService;
  nodeTransactionRunner: NodeTransactionRunner;
  ownershipService: OwnershipService;
}

function hashSecret(secretKey: string): string {
  return hash('sha256', secretKey, 'base64url');
}

/** Accepts ECDSA in DER and RSA-PSS, whose salt length depends on the node's Mbed TLS version. */
function verifyChallengeSignature(challenge: string, signature: string, key: KeyObject) {
  const rsaOptions = {
    key,
    padding: constants.RSA_PKCS1_PSS_PADDING,
    saltLength: constants.RSA_PSS_SALTLEN_AUTO,
  };
  const options = key.asymmetricKeyType === 'rsa' ? rsaOptions : { key };
  return verify('sha256', Buffer.from(challenge), options, Buffer.from(signature, 'hex'));
}

/** Starts an ownership once a signed-in user and an authenticated node have proved their contact. */
export class AssociationService {
  private readonly repository: AssociationRepository;

  constructor(private readonly dependencies: AssociationDependencies) {
    this.repository = new AssociationRepository(dependencies.database);
  }

  async createChallenge(userId: string): Promise<CreatedAssociation> {
    const challenge = randomBytes(CHALLENGE_BYTE_COUNT).toString('hex');
    const row = { ...this.buildPendingRow(userId), challenge };
    await this.repository.insertAssociation(row);
    return { id: row.id, nodeId: null, status: 'pending', challenge };
  }

  async submitChallengeResponse(
    { userId, nodeId }: NodeRequest,
    id: string,
    { signature, settings }: { signature: string; settings?: SetupSettings },
  ) {
    const { clock, events, identityService, nodeTransactionRunner, ownershipService } =
      this.dependencies;
    const { association, challenge, issuedAt } = await this.requireAssociation(id, userId);
    if (association.status === 'expired') return association;
    const refusal = new ServiceError(
      'forbidden',
      `Signature is invalid or challenge has been used: id=${id}, nodeId=${nodeId}`,
    );
    const publicKey = await identityService.findPublicKey(nodeId);
    if (challenge === null || publicKey === null) throw refusal;
    if (!verifyChallengeSignature(challenge, signature, publicKey)) throw refusal;

    return nodeTransactionRunner.runTransaction(async (nodeTransaction): Promise<Association> => {
      const node = await this.lockNode(nodeTransaction, nodeId);
      const repository = new AssociationRepository(nodeTransaction.transaction);
      if (!(await repository.consumeChallenge(id, nodeId))) throw refusal;
      const progress = new SetupProgressRepository(nodeTransaction.transaction);
      const { hasConnected, hasFormerOwner, wasSetupUnfinished } = await progress.getProgressSince(
        nodeId,
        issuedAt,
      );
      const { ownershipId, primaryUserId } = node;
      if (ownershipId === null && hasFormerOwner && !hasConnected) {
        // A board signs only after a reset, which it may not have reported.
        await events.nodesReleased.runHandlers(nodeTransaction, [nodeId]);
      }
      if (wasSetupUnfinished && ownershipId !== null && primaryUserId !== userId) {
        // Over a hotspot the signature follows the boot report, whose values must be kept.
        const reason = hasConnected ? 'transfer' : 'reset';
        await ownershipService.endOwnerships(nodeTransaction, [{ nodeId, ownershipId }], reason);
      }
      const currentNode = await this.lockNode(nodeTransaction, nodeId);
      const status = await this.settleAssociation(nodeTransaction, currentNode, {
        id,
        userId,
        settings,
      });
      if (currentNode.ownershipId === null && !hasConnected) {
        await progress.recordSetupStart(nodeId, clock.getDate());
      }
      return { id, nodeId, status };
    });
  }

  async createSecretAssociation(
    { userId, nodeId }: NodeRequest,
    { secretKey, settings }: { secretKey: string; settings?: SetupSettings },
  ): Promise<CreatedAssociation> {
    const { identityService, nodeTransactionRunner } = this.dependencies;
    const isNodeKnown = (await identityService.findPublicKey(nodeId)) !== null;
    const secret = { nodeId, secretHash: hashSecret(secretKey) };
    const row = { ...this.buildPendingRow(userId), ...secret, settings: settings ?? null };
    const status = await nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const node = await this.lockNode(nodeTransaction, nodeId);
      const repository = new AssociationRepository(nodeTransaction.transaction);
      await repository.insertAssociation(row);
      const report = await repository.findReportedSecret(secret);
      if (report === undefined || report.expiresAt <= this.dependencies.clock.getDate())
        return row.status;
      // A used secret only confirms the repeated request of the user who already owns the node.
      if (report.isUsed && node.primaryUserId !== userId) return row.status;
      const request = report.isUsed ? { ...row, settings: null } : row;
      return this.settleAssociation(nodeTransaction, node, request);
    });
    return { id: row.id, nodeId, status, isNodeKnown };
  }

  async getAssociation(id: string, userId: string): Promise<Association> {
    const { association, secretHash, issuedAt } = await this.requireAssociation(id, userId);
    if (association.status !== 'confirmed' || association.nodeId === null) return association;
    // A secret is confirmed by the node's own report.
    if (secretHash !== null) return { ...association, hasNodeConnected: true };
    const progress = new SetupProgressRepository(this.dependencies.database);
    const { hasConnected } = await progress.getProgressSince(association.nodeId, issuedAt);
    return { ...association, hasNodeConnected: hasConnected };
  }

  async handleSecretReport(nodeId: string, report: SecretReport): Promise<void> {
    const secret = { nodeId, secretHash: hashSecret(report.secretKey) };
    await this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const node = await this.lockNode(nodeTransaction, nodeId);
      const repository = new AssociationRepository(nodeTransaction.transaction);
      const associations = await repository.listPendingAssociations(
        secret,
        this.dependencies.clock.getDate(),
      );
      const isDuplicate = (await repository.findReportedSecret(secret)) !== undefined;
      if (!isDuplicate) {
        const userId = associations[0]?.userId ?? report.userId;
        const isReset = report.isNewUser && userId !== node.primaryUserId;
        if (isReset) await this.releaseResetNode(nodeTransaction, node);
        await repository.insertReportedSecret(secret, this.getExpiryTime());
      }
      for (const association of associations) {
        // The release and each association can change the owner.
        const currentNode = await this.lockNode(nodeTransaction, nodeId);
        await this.settleAssociation(nodeTransaction, currentNode, association);
      }
    });
  }

  async handleFactoryReset(nodeId: string): Promise<void> {
    await this.dependencies.nodeTransactionRunner.runTransaction(async (nodeTransaction) => {
      const node = await this.lockNode(nodeTransaction, nodeId);
      await this.releaseResetNode(nodeTransaction, node);
      if (node.ownershipId !== null) return;
      await this.dependencies.events.nodesReleased.runHandlers(nodeTransaction, [nodeId]);
    });
  }

  deleteExpiredAssociations(currentTime: Date): Promise<void> {
    const cutoffTime = new Date(currentTime.getTime() - DAY_MS);
    return this.repository.deleteAssociationsExpiredBefore(cutoffTime);
  }

  private async settleAssociation(
    nodeTransaction: NodeTransaction,
    { nodeId, primaryUserId }: LockedNode,
    { id, userId, settings }: { id: string; userId: string; settings?: SetupSettings | null },
  ): Promise<AssociationRow['status']> {
    const { events, ownershipService } = this.dependencies;
    const repository = new AssociationRepository(nodeTransaction.transaction);
    if (primaryUserId !== null && primaryUserId !== userId) {
      await repository.updateStatus(id, 'conflict');
      await events.associationRefused.runHandlers(nodeTransaction, { nodeId, primaryUserId });
      return 'conflict';
    }
    if (primaryUserId === null) {
      await ownershipService.startOwnership(nodeTransaction, { userId, nodeId });
      // A restored ownership may have the progress of its earlier set-up.
      await new SetupProgressRepository(nodeTransaction.transaction).recordSetupStart(nodeId, null);
    }
    if (settings) {
      await ownershipService.applySetupSettings(nodeTransaction, { userId, nodeId }, settings);
    }
    await repository.markSecretsUsed(nodeId);
    await repository.updateStatus(id, 'confirmed');
    return 'confirmed';
  }

  private async releaseResetNode(nodeTransaction: NodeTransaction, node: LockedNode) {
    const { nodeId, ownershipId } = node;
    await new AssociationRepository(nodeTransaction.transaction).markSecretsUsed(nodeId);
    if (ownershipId === null) return;
    const { ownershipService } = this.dependencies;
    await ownershipService.endOwnerships(nodeTransaction, [{ nodeId, ownershipId }], 'reset');
  }

  private async lockNode(nodeTransaction: NodeTransaction, nodeId: string): Promise<LockedNode> {
    await nodeTransaction.nodeStates.createState(nodeId, this.dependencies.clock.getDate());
    const [node] = await nodeTransaction.lockNodes([nodeId]);
    return node ?? { nodeId, ownershipId: null, primaryUserId: null };
  }

  private async requireAssociation(id: string, userId: string) {
    const row = await this.repository.findAssociation(id, userId);
    if (!row)
      throw new ServiceError('forbidden', `No such association: id=${id}, userId=${userId}`);
    const isExpired =
      row.status === 'pending' && row.expiresAt <= this.dependencies.clock.getDate();
    const status: Association['status'] = isExpired ? 'expired' : row.status;
    const issuedAt = new Date(row.expiresAt.getTime() - ASSOCIATION_LIFETIME_MS);
    return { ...row, issuedAt, association: { id, nodeId: row.nodeId, status } };
  }

  private buildPendingRow(userId: string): AssociationRow {
    const proof = { nodeId: null, secretHash: null, challenge: null };
    return {
      id: randomUUID(),
      userId,
      status: 'pending',
      expiresAt: this.getExpiryTime(),
      settings: null,
      ...proof,
    };
  }

  private getExpiryTime(): Date {
    return new Date(this.dependencies.clock.getTimeMs() + ASSOCIATION_LIFETIME_MS);
  }
}
