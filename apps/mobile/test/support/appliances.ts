import { PARAM_TYPES } from '@sdc/contracts';
import { buildDevice, buildNode } from '@sdc/dev/fakes/node-builders';
import { buildParam } from '@sdc/dev/fakes/param-builders';
import { measureLists } from './measure-lists';
import { renderApp } from './render-with-services';

/** `value` is 0 for unlocked, 1 for locked and 2 for jammed. */
export function buildLockParam(value, fields = {}) {
  const bounds = { min: 0, max: 2, step: 1 };
  return buildParam('State', {
    type: PARAM_TYPES.lockState,
    dataType: 'int',
    uiType: 'dropdown',
    bounds,
    value,
    ...fields,
  });
}

export function buildLock(...params) {
  return buildDevice('Door', { type: 'esp.device.lock', params });
}

export async function renderAppliance(device, nodeFields = {}) {
  const fakes = await renderApp({ nodes: [buildNode({ devices: [device], ...nodeFields })] });
  await measureLists();
  return {
    ...fakes,
    listWrites: () => fakes.writes.receivedWrites.map(({ param, value }) => [param, value]),
  };
}
