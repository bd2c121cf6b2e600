import { buildParam, LIGHT_CONFIG } from '../support/node-configs';

export const TANK_CONFIG = {
  devices: [
    {
      name: 'Tank',
      params: [
        buildParam('Level', 'int', { properties: ['read'] }),
        buildParam('Armed', 'bool', { properties: ['read'] }),
      ],
    },
  ],
};

export const PUMP_CONFIG = {
  devices: [
    {
      name: 'Pump',
      type: 'esp.device.switch',
      params: [
        buildParam('Power', 'bool', { type: 'esp.param.power' }),
        buildParam('Speed', 'int', { bounds: { min: 0, max: 5, step: 1 } }),
        buildParam('Prime', 'bool', { ui_type: 'esp.ui.trigger' }),
      ],
    },
    {
      name: 'Door',
      type: 'esp.device.lock',
      params: [buildParam('Lock', 'int', { type: 'esp.param.lockstate' })],
    },
  ],
  services: LIGHT_CONFIG.services,
};

export const NOTIFY = { type: 'notify', message: 'The tank is low' };

/** Builds the parts of a rule that fills a tank. */
export function createTankParts({ tankId = 'tank', pumpId = 'pump' } = {}) {
  const level = { nodeId: tankId, deviceName: 'Tank', param: 'Level' };
  const power = { nodeId: pumpId, deviceName: 'Pump', param: 'Power' };
  const isFull = { ...level, operator: 'gt', value: 90 };
  const turnOn = { type: 'write', ...power, value: true };
  const fill = { ...turnOn, revert: { value: false, timeoutSeconds: 1800, stopCondition: isFull } };
  const isLow = { type: 'param', ...level, operator: 'lt', value: 20 };
  return {
    power,
    isLow,
    isFull,
    isArmed: { type: 'param', ...level, param: 'Armed', operator: 'eq', value: true },
    turnOn,
    fill,
    definition: {
      timeZone: 'Europe/Berlin',
      triggers: [isLow],
      conditions: [],
      actions: [fill],
      cooldownSeconds: 0,
    },
  };
}

export function buildDelay(durationSeconds: number) {
  return { type: 'delay', durationSeconds };
}
