import type { ParamWrite, WriteRequest } from '@sdc/contracts';
import type { FakeAccount } from './fake-account';
import { createApiError } from './fake-request';
import { buildActivityEntry, generateId } from './feed-builders';
import { getTimestamp } from './relative-time';
import { OWNER } from './sample-users';
import { buildWriteReports } from './write-reports';

/** Answers writes as an online node does, unless a test suspends the acknowledgements. */
export class FakeWrites {
  /** Oldest first. */
  readonly receivedWrites: ParamWrite[] = [];
  private readonly account: FakeAccount;
  private isSuspended = false;

  constructor(account: FakeAccount) {
    this.account = account;
  }

  createWrite(nodeId: string, request: WriteRequest): ParamWrite {
    if (!this.account.getNode(nodeId).online) {
      throw createApiError('node_offline', 'The device is offline');
    }
    const write: ParamWrite = {
      ...request,
      id: generateId('write'),
      nodeId,
      userId: OWNER.id,
      createdAt: getTimestamp(),
      status: 'pending',
      isDelivered: false,
    };
    this.receivedWrites.push({ ...write });
    if (!this.isSuspended) this.settleWrite(write.id, 'applied');
    return write;
  }

  getWrite(writeId: string): ParamWrite {
    const write = this.receivedWrites.find(({ id }) => id === writeId);
    if (write === undefined) throw createApiError('forbidden', 'This change is not available');
    return write;
  }

  suspendAcknowledgements(): void {
    this.isSuspended = true;
  }

  /** Applies the pending writes in order, and later writes at once. */
  resumeAcknowledgements(): void {
    this.isSuspended = false;
    for (const { id, status } of this.receivedWrites) {
      if (status === 'pending') this.settleWrite(id, 'applied');
    }
  }

  settleWrite(writeId: string, status: 'applied' | 'rejected'): void {
    const write = this.getWrite(writeId);
    write.status = status;
    write.isDelivered ||= status === 'applied';
    if (status === 'applied') this.applyWrite(write);
    this.account.publishEvent({ type: 'write.updated', write });
  }

  private applyWrite({ nodeId, deviceName, param, value }: ParamWrite): void {
    const request = { deviceName, param, value };
    for (const values of buildWriteReports(this.account.getNode(nodeId), request)) {
      this.account.reportValues(nodeId, values);
    }
    this.account.addActivityEntry(
      buildActivityEntry({ nodeId, detail: { type: 'param.changed', ...request } }),
    );
  }
}
