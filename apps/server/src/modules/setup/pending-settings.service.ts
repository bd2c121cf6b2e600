import {
  applyTimeZone,
  PARAM_WRITE_TIMEOUT_MS,
  type Assignment,
  type Node,
  type ParamWrite,
} from '@sdc/contracts';
import type { Platform } from '../../platform/platform';
import {
  writesSettledChannel,
  type NodeLabelService,
  type NodeViewService,
  type WriteService,
} from '../state';
import { PendingSettingsRepository, type PendingSettings } from './pending-settings.repository';

/** The bus may lose a write's result. */
const SETTLEMENT_TIMEOUT_MS = 2 * PARAM_WRITE_TIMEOUT_MS;

interface PendingSettingsDependencies extends Pick<Platform, 'clock' | 'database' | 'eventBus'> {
  nodeLabelService: NodeLabelService;
  nodeViewService: NodeViewService;
  writeService: WriteService;
}

/** A phone may report a zone such as `Etc/Unknown`, which must not fail its association. */
function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export class PendingSettingsService {
  private readonly repository: PendingSettingsRepository;
  private readonly runsByNodeId = new Map<string, Promise<void>>();

  constructor(private readonly dependencies: PendingSettingsDependencies) {
    this.repository = new PendingSettingsRepository(dependencies.database);
  }

  /** A boot causes several calls. They run in turn, so that the node gets each write once. */
  async applySettings(nodeId: string, stopSignal: AbortSignal): Promise<void> {
    const run = Promise.allSettled([this.runsByNodeId.get(nodeId)]).then(() =>
      this.applyStoredSettings(nodeId, stopSignal),
    );
    this.runsByNodeId.set(nodeId, run);
    try {
      await run;
    } finally {
      if (this.runsByNodeId.get(nodeId) === run) this.runsByNodeId.delete(nodeId);
    }
  }

  private async applyStoredSettings(nodeId: string, stopSignal: AbortSignal): Promise<void> {
    const [settings] = await this.repository.listSettings([nodeId]);
    if (settings === undefined) return;
    const { ownershipId, userId, timeZone } = settings;
    const getNode = () => this.dependencies.nodeViewService.getNode({ userId, nodeId });
    const node = await getNode();
    await this.nameOnlyDevice(node, settings);
    if (!node.online || node.devices.length + node.services.length === 0) return;
    if (timeZone !== null && isKnownTimeZone(timeZone)) {
      await applyTimeZone(timeZone, this.dependencies.clock.getTimeMs(), {
        getNode,
        writeValue: (assignment) => this.deliverWrite(userId, assignment, stopSignal),
      });
    }
    await this.repository.deleteSettings([ownershipId]);
  }

  /** A tile shows the device's name. One that the user gave it since the set-up is kept. */
  private async nameOnlyDevice({ devices }: Node, settings: PendingSettings): Promise<void> {
    const { userId, nodeId, name, deviceNames, formerDeviceNames } = settings;
    const deviceName = devices.length === 1 ? devices[0]?.name : undefined;
    if (deviceName === undefined || name === null || formerDeviceNames === null) return;
    const storedName = new Map(deviceNames).get(deviceName);
    if (storedName !== name && storedName !== new Map(formerDeviceNames).get(deviceName)) return;
    await this.dependencies.nodeLabelService.updateLabels(
      { userId, nodeId },
      { devices: [{ name: deviceName, displayName: name }] },
    );
  }

  /** Rejects if the node did not get the write, as over the connection from before a reset. */
  private async deliverWrite(
    userId: string,
    assignment: Assignment,
    stopSignal: AbortSignal,
  ): Promise<ParamWrite> {
    const { writeService } = this.dependencies;
    const request = { userId, nodeId: assignment.nodeId };
    const { id } = await writeService.createWrite(request, assignment);
    await this.waitForSettlement(id, stopSignal);
    const write = await writeService.getWrite(request, id);
    if (write.status === 'applied' || write.isDelivered) return write;
    throw new Error(`Write was not delivered: nodeId=${write.nodeId}, param=${write.param}`);
  }

  private waitForSettlement(writeId: string, stopSignal: AbortSignal): Promise<void> {
    const { clock, eventBus } = this.dependencies;
    stopSignal.throwIfAborted();
    return new Promise((resolve) => {
      const timer = clock.startTimeout(SETTLEMENT_TIMEOUT_MS, stopWaiting);
      const removeListener = eventBus.addListener(writesSettledChannel, (settledWrites) => {
        if (settledWrites.some(({ write }) => write.id === writeId)) stopWaiting();
      });
      stopSignal.addEventListener('abort', stopWaiting);

      function stopWaiting() {
        timer.cancel();
        removeListener();
        stopSignal.removeEventListener('abort', stopWaiting);
        resolve();
      }
    });
  }
}
