import {
  PARAM_TYPES,
  type Node,
  type ParamValues,
  type ParamWrite,
  type WriteRequest,
} from '@sdc/contracts';
import { findByName } from '@sdc/mobile/src/services/nodes/node-selectors';
import type { FakeAccount } from './fake-account';
import { createApiError, rejectServerRequest } from './fake-request';
import { generateId } from './feed-builders';
import { getTimestamp } from './relative-time';
import { OWNER } from './sample-users';

/** Returns the reports with which `node` answers a write of schedule or scene operations. */
export type OperationReportBuilder = (node: Node, write: WriteRequest) => ParamValues[];

function isOperationWrite(node: Node, { deviceName, param }: WriteRequest): boolean {
  const paramType = findByName(findByName(node.services, deviceName)?.params, param)?.type;
  return paramType === PARAM_TYPES.schedules || paramType === PARAM_TYPES.scenes;
}

/** Reports each written value back, unless a test suspends the acknowledgements. */
export class FakeWrites {
  /** Oldest first. */
  readonly receivedWrites: ParamWrite[] = [];
  private readonly account: FakeAccount;
  private readonly buildOperationReports: OperationReportBuilder | undefined;
  private isSuspended = false;

  constructor(account: FakeAccount, buildOperationReports?: OperationReportBuilder) {
    this.account = account;
    this.buildOperationReports = buildOperationReports;
  }

  createWrite(nodeId: string, request: WriteRequest): ParamWrite | Promise<never> {
    const node = this.account.getNode(nodeId);
    if (!node.online) throw createApiError('node_offline', 'The device is offline');
    if (isOperationWrite(node, request) && !this.buildOperationReports)
      return rejectServerRequest();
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

  private applyWrite(write: ParamWrite): void {
    const node = this.account.getNode(write.nodeId);
    const reports =
      this.buildOperationReports && isOperationWrite(node, write)
        ? this.buildOperationReports(node, write)
        : [{ [write.deviceName]: { [write.param]: write.value } }];
    for (const values of reports) this.account.reportValues(node.id, values);
  }
}
