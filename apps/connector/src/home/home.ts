import { applyNodeEvent, type NodeEvent } from '@sdc/client';
import type { ApiClient, Node, Scene, ServerEvent, ServerEventOfType } from '@sdc/contracts';
import { EventEmitter } from 'node:events';
import type { Command } from '../model/controls';
import { buildDeviceModel, isDoorbell, type DeviceModel } from '../model/device-model';
import { assertAccepted, CommandSender } from './command-sender';

/** An occurrence that has no state. */
export type DeviceEvent = { type: 'ring' } | { type: 'alert'; message: string };

interface HomeEvents {
  /** The device is new, changed or removed, or one of its writes was rejected. */
  deviceChanged: [deviceId: string];
  sceneChanged: [sceneId: string];
  deviceEvent: [deviceId: string, event: DeviceEvent];
}

/** The devices and scenes of one token, as the adapters see and control them. */
export class Home extends EventEmitter<HomeEvents> {
  readonly devicesById = new Map<string, DeviceModel>();
  readonly scenesById = new Map<string, Scene>();
  isServerReachable = false;
  private readonly nodesById = new Map<string, Node>();
  private readonly devicesByNodeId = new Map<string, DeviceModel[]>();
  private readonly commandSender: CommandSender;

  constructor(
    readonly userId: string,
    private readonly api: Pick<ApiClient, 'createWriteGroup' | 'runScene'>,
  ) {
    super();
    this.commandSender = new CommandSender(api);
  }

  /** Resolves when the server has accepted `command`. The state changes only with the report. */
  async sendCommand(deviceId: string, command: Command): Promise<void> {
    const device = this.requireControllableDevice(deviceId);
    if (command.length > 0) await this.commandSender.sendCommand(device, command);
  }

  async runScene(id: string): Promise<void> {
    if (!this.isServerReachable) throw new Error('The server is unreachable');
    assertAccepted(await this.api.runScene({ params: { id }, body: {} }));
  }

  requireControllableDevice(deviceId: string): DeviceModel {
    const device = this.devicesById.get(deviceId);
    if (!device?.isAvailable) throw new Error('The device or the server is offline');
    if (!device.canControl) throw new Error('The token may only view the device');
    return device;
  }

  markUnreachable(): void {
    if (!this.isServerReachable) return;
    this.isServerReachable = false;
    for (const nodeId of this.nodesById.keys()) this.rebuildDevices(nodeId);
    for (const sceneId of this.scenesById.keys()) this.emit('sceneChanged', sceneId);
  }

  applyEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'snapshot':
        this.applySnapshot(event);
        break;
      case 'node.updated':
        this.changeNode(event.node.id, event);
        break;
      case 'node.removed':
        this.changeNode(event.nodeId, event);
        break;
      case 'params.reported':
        this.changeNode(event.nodeId, event);
        this.announceRings(event);
        break;
      case 'write.updated':
        if (event.write.status === 'rejected') this.rebuildDevices(event.write.nodeId);
        break;
      case 'scene.updated':
        this.scenesById.set(event.scene.id, event.scene);
        this.emit('sceneChanged', event.scene.id);
        break;
      case 'scene.removed':
        this.scenesById.delete(event.sceneId);
        this.emit('sceneChanged', event.sceneId);
        break;
      case 'notification.created':
        this.announceAlert(event);
        break;
      default:
    }
  }

  private applySnapshot({ nodes, scenes }: ServerEventOfType<'snapshot'>): void {
    this.isServerReachable = true;
    for (const nodeId of replaceItems(this.nodesById, nodes)) this.rebuildDevices(nodeId);
    for (const sceneId of replaceItems(this.scenesById, scenes)) this.emit('sceneChanged', sceneId);
  }

  private changeNode(nodeId: string, event: NodeEvent): void {
    applyNodeEvent(this.nodesById, event);
    this.rebuildDevices(nodeId);
  }

  private rebuildDevices(nodeId: string): void {
    const node = this.nodesById.get(nodeId);
    const previousDevices = this.devicesByNodeId.get(nodeId) ?? [];
    const devices =
      node?.devices.map((device) => buildDeviceModel(node, device, this.isServerReachable)) ?? [];
    if (node) this.devicesByNodeId.set(nodeId, devices);
    else this.devicesByNodeId.delete(nodeId);
    for (const { id } of previousDevices) this.devicesById.delete(id);
    for (const device of devices) this.devicesById.set(device.id, device);
    const changedIds = new Set([...previousDevices, ...devices].map(({ id }) => id));
    for (const id of changedIds) this.emit('deviceChanged', id);
  }

  private announceRings({ nodeId, reportedAt }: ServerEventOfType<'params.reported'>): void {
    for (const { id, capability } of this.devicesByNodeId.get(nodeId) ?? []) {
      if (isDoorbell(capability) && capability.isActive && capability.updatedAt === reportedAt) {
        this.emit('deviceEvent', id, { type: 'ring' });
      }
    }
  }

  private announceAlert({ notification }: ServerEventOfType<'notification.created'>): void {
    const { type, nodeId, body: message } = notification;
    if (type !== 'node.alert' || nodeId === null) return;
    const device = this.devicesByNodeId.get(nodeId)?.find(({ hasAlerts }) => hasAlerts);
    if (device) this.emit('deviceEvent', device.id, { type: 'alert', message });
  }
}

/** Returns the ids of the previous and the new items. */
function replaceItems<Item extends { id: string }>(itemsById: Map<string, Item>, items: Item[]) {
  const previousIds = [...itemsById.keys()];
  itemsById.clear();
  for (const item of items) itemsById.set(item.id, item);
  return new Set([...previousIds, ...itemsById.keys()]);
}
