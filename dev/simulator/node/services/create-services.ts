import { randomBytes } from 'node:crypto';
import type { Firmware } from '../../board/firmware-profiles';
import type { BoardModel, DeviceDefinition } from '../definitions';
import { createSceneService } from './scene-service';
import { createScheduleService } from './schedule-service';
import { createSystemService, type SystemActions } from './system-service';
import { createTimeService } from './time-service';

/** Control over the LAN is not simulated; the service is declared because it reports a secret. */
function createLocalControlService(): DeviceDefinition {
  return {
    name: 'Local Control',
    type: 'esp.service.local_control',
    params: [
      {
        name: 'POP',
        type: 'esp.param.local_control_pop',
        dataType: 'string',
        properties: ['read'],
        initialValue: randomBytes(4).toString('hex'),
        isPersistent: true,
      },
      {
        name: 'Type',
        type: 'esp.param.local_control_type',
        dataType: 'int',
        properties: ['read'],
        initialValue: 2,
      },
    ],
    handleBoot: (service) => service.updateValue('POP', service.getValue('POP')),
  };
}

export function createServices(
  model: BoardModel,
  firmware: Firmware,
  systemActions: SystemActions,
  updateServices: DeviceDefinition[],
): DeviceDefinition[] {
  const factories = {
    time: createTimeService,
    schedule: () => createScheduleService(firmware),
    scenes: createSceneService,
    system: () => createSystemService(systemActions),
  };
  const services = model.services.map((name) => factories[name]());
  return [...services, ...updateServices, createLocalControlService()];
}
