import { X509Certificate } from 'node:crypto';
import DataLoader from 'dataloader';
import { defineChannel } from '../../platform/events/event-bus';
import type { Platform } from '../../platform/platform';
import { isIssuedAfter } from './certificate-order';
import { describeCertificate, type IdentityRepository } from './identities.repository';

/** The open connections of this node use a certificate that is no longer valid. */
export const certificateRevocationChannel = defineChannel<{ nodeId: string }>(
  'certificate-revocation',
);

const NODE_SUBJECT_PATTERN = /^CN=([0-9a-f]{22})$/;

/** Decides which node, if any, a client certificate of the device CA stands for. */
export class NodeAuthenticator {
  /** Nodes that reconnect in the same turn of the event loop share one query. */
  private readonly nodeIdLoader = new DataLoader<string, string | null>(
    (fingerprints) => this.identityRepository.findNodeIds(fingerprints),
    { cache: false, batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) },
  );

  constructor(
    private readonly identityRepository: IdentityRepository,
    private readonly platform: Pick<Platform, 'clock' | 'eventBus' | 'logger'>,
  ) {}

  async authenticateCertificate(certificate: X509Certificate): Promise<string | null> {
    const nodeId = await this.nodeIdLoader.load(certificate.fingerprint256);
    return nodeId ?? this.restoreCertificate(certificate);
  }

  /** Stores a certificate that was issued after the backup from which the database comes. */
  private async restoreCertificate(certificate: X509Certificate): Promise<string | null> {
    const { clock, eventBus, logger } = this.platform;
    const nodeId = NODE_SUBJECT_PATTERN.exec(certificate.subject)?.[1];
    if (nodeId === undefined) return null;

    const outcome = await this.identityRepository.runExclusively(nodeId, async (repository) => {
      const storedPem = await repository.findCertificatePem(nodeId);
      const storedCertificate = storedPem === null ? null : new X509Certificate(storedPem);
      if (storedCertificate?.fingerprint256 === certificate.fingerprint256) return 'unchanged';
      if (storedCertificate && !isIssuedAfter(certificate, storedCertificate)) return 'refused';
      const isStored = await repository.upsertCertificate(
        { id: nodeId, claimedAt: clock.getDate() },
        describeCertificate(certificate.toString()),
      );
      if (!isStored) return 'refused';
      return storedCertificate ? 'replaced' : 'added';
    });
    if (outcome === 'refused') return null;
    if (outcome === 'replaced') eventBus.publishMessage(certificateRevocationChannel, { nodeId });
    logger.warn({ nodeId, outcome }, 'Node certificate was missing from the database');
    return nodeId;
  }
}
