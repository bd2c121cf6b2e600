import {
  canPerformNodeAction,
  type NodeAccess,
  type NodeAction,
  type ParamValues,
} from '@sdc/contracts';
import type { ActivityUpdate } from '../modules/activity';
import type { CommittedReport, NodeView, SettledWrite } from '../modules/state';
import type { Clock } from '../platform/clock';
import { buildReportEvent, type ReportMessage } from './event-router';
import type { EventSocket } from './event-socket';

interface VisibleNode {
  ownershipId: number;
  access: NodeAccess;
  deviceNames: string[];
  /** The latest version that the client has received. */
  stateVersion: number;
}

/** Returns the values of `report` that a reader of the node may see, or null if there are none. */
function selectReadableValues(
  { values, unrestrictedValues }: CommittedReport,
  access: NodeAccess,
  currentTimeMs: number,
): ParamValues | null {
  if (unrestrictedValues === undefined) return values;
  return canPerformNodeAction(access, 'manage', currentTimeMs) ? values : unrestrictedValues;
}

/** Holds one client's access to its nodes, and sends the node events that this access permits. */
export class NodeEventFilter {
  private readonly nodesById = new Map<string, VisibleNode>();

  constructor(
    private readonly userId: string,
    private readonly socket: EventSocket,
    private readonly clock: Clock,
  ) {}

  recordView({ ownershipId, node: { id, access, devices, stateVersion } }: NodeView): void {
    const deviceNames = devices.map(({ name }) => name);
    this.nodesById.set(id, { ownershipId, access, deviceNames, stateVersion });
  }

  removeNode(nodeId: string): void {
    if (this.nodesById.delete(nodeId)) this.socket.sendEvent({ type: 'node.removed', nodeId });
  }

  canReadNode(nodeId: string): boolean {
    const access = this.nodesById.get(nodeId)?.access ?? null;
    return canPerformNodeAction(access, 'read', this.clock.getTimeMs());
  }

  /** True if `report` overtook the message of an earlier change, which may be a loss of access. */
  hasVersionGap({ nodeId, stateVersion }: CommittedReport): boolean {
    const node = this.nodesById.get(nodeId);
    return node !== undefined && stateVersion > node.stateVersion + 1;
  }

  sendReport({ report, serializedEvent }: ReportMessage): void {
    const node = this.findPermittedNode(report.nodeId, report.ownershipId, 'read');
    if (node === undefined || report.stateVersion <= node.stateVersion) return;
    node.stateVersion = report.stateVersion;

    const values = selectReadableValues(report, node.access, this.clock.getTimeMs());
    if (values === report.values) this.socket.sendSerializedEvent(serializedEvent);
    else if (values !== null) this.socket.sendEvent(buildReportEvent(report, values));
  }

  sendWrite({ ownershipId, write }: SettledWrite): void {
    const isDeviceWrite = this.nodesById.get(write.nodeId)?.deviceNames.includes(write.deviceName);
    const action = isDeviceWrite ? 'read' : 'audit';
    if (this.findPermittedNode(write.nodeId, ownershipId, action) === undefined) return;
    this.socket.sendEvent({ type: 'write.updated', write });
  }

  sendActivity({ ownershipId, entry }: ActivityUpdate): void {
    const action = entry.actor?.userId === this.userId ? 'audit' : 'manage';
    if (this.findPermittedNode(entry.nodeId, ownershipId, action) === undefined) return;
    this.socket.sendEvent({ type: 'activity.updated', entry });
  }

  private findPermittedNode(nodeId: string, ownershipId: number | null, action: NodeAction) {
    const node = this.nodesById.get(nodeId);
    if (node?.ownershipId !== ownershipId) return undefined;
    return canPerformNodeAction(node.access, action, this.clock.getTimeMs()) ? node : undefined;
  }
}
