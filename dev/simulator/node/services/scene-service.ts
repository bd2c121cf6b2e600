import type { DeviceDefinition } from '../definitions';
import { formatArray, formatObject } from '../json-writer';
import {
  AutomationList,
  defineListParam,
  formatOptionalMembers,
  type Automation,
} from './automation-list';

const MAX_INFO_BYTES = 100;
const REPORTED_OPERATIONS = new Set(['add', 'edit', 'remove']);

function formatScene(scene: Automation): string {
  return formatObject([
    ['name', JSON.stringify(scene.name)],
    ['id', JSON.stringify(scene.id)],
    ...formatOptionalMembers(scene),
    ['action', scene.action],
  ]);
}

export function createSceneService(): DeviceDefinition {
  const scenes = new AutomationList(MAX_INFO_BYTES, (scene) => scene);
  return {
    name: 'Scenes',
    type: 'esp.service.scenes',
    attributes: { deactivation_support: 'no' },
    params: [defineListParam('Scenes', 'esp.param.scenes')],
    handleBoot(service) {
      Array.from(scenes.applyRequests(String(service.getValue('Scenes')), 'add'));
    },
    handleWrite({ value }, service, node) {
      // The last valid request of a write decides whether the firmware reports the list.
      let shouldReport = false;
      for (const { operation, entry } of scenes.applyRequests(String(value))) {
        shouldReport = REPORTED_OPERATIONS.has(operation);
        if (operation === 'activate') node.applyWrite(entry.action);
      }
      if (!shouldReport) return;
      service.updateValue('Scenes', formatArray([...scenes.entries.values()].map(formatScene)));
    },
  };
}
