import type { TimerCanceller } from '../board/board-clock';
import type { DeviceDefinition, DeviceHandle, NodeHandle } from '../node/definitions';
import {
  acceptWrite,
  defineNameParam,
  defineReadOnlyParam,
  defineWritableParam,
} from './standard-params';

const LOCK_STATES = { unlocked: 0, locked: 1, jammed: 2 };
const COVER_STEP = { intervalMs: 400, percent: 25 };

export const LOCK: DeviceDefinition = {
  name: 'Lock',
  type: 'esp.device.lock',
  attributes: { Model: 'LOCK-4' },
  primary: 'Lock State',
  params: [
    defineNameParam('Lock'),
    defineWritableParam('Lock State', {
      type: 'esp.param.lockstate',
      dataType: 'int',
      bounds: { min: 0, max: 2, step: 1 },
      uiType: 'esp.ui.dropdown',
      initialValue: LOCK_STATES.locked,
      isPersistent: true,
    }),
    defineReadOnlyParam('Battery', {
      dataType: 'int',
      bounds: { min: 0, max: 100 },
      initialValue: 82,
    }),
  ],
  handleWrite({ paramName, value }, lock) {
    const isJammed = lock.getValue('Lock State') === LOCK_STATES.jammed;
    lock.updateValue(paramName, isJammed ? LOCK_STATES.jammed : value);
  },
};

/** Jams the bolt, or frees it. A jammed bolt does not follow a write. */
export function toggleLockJam(node: NodeHandle): void {
  const isJammed = node.getDevice(LOCK.name).getValue('Lock State') === LOCK_STATES.jammed;
  node.reportValue(LOCK.name, 'Lock State', isJammed ? LOCK_STATES.unlocked : LOCK_STATES.jammed);
}

/** A lock with a boolean in place of the standard param. */
export const SIMPLE_LOCK: DeviceDefinition = {
  name: 'Door',
  type: 'esp.device.lock',
  primary: 'Locked',
  params: [
    defineNameParam('Door'),
    defineWritableParam('Locked', {
      dataType: 'bool',
      uiType: 'esp.ui.toggle',
      initialValue: true,
    }),
  ],
  handleWrite: acceptWrite,
};

const motorCancellers = new WeakMap<DeviceHandle, TimerCanceller>();

/** Reports the position while the motor runs. A new `targetPosition` replaces the former one. */
function moveCover(cover: DeviceHandle, node: NodeHandle, targetPosition: number): void {
  motorCancellers.get(cover)?.();
  const cancelTimer = node.clock.setTimer(COVER_STEP.intervalMs, () => {
    const position = Number(cover.getValue('Position'));
    const distance = targetPosition - position;
    const step = Math.sign(distance) * Math.min(Math.abs(distance), COVER_STEP.percent);
    node.reportValue(cover.definition.name, 'Position', position + step);
    if (step !== distance) moveCover(cover, node, targetPosition);
  });
  motorCancellers.set(cover, cancelTimer);
}

export function toggleCover(node: NodeHandle, deviceName: string): void {
  const cover = node.getDevice(deviceName);
  moveCover(cover, node, cover.getValue('Position') === 0 ? 100 : 0);
}

function defineCover(
  name: string,
  options: { type: string; paramType: string; initialValue: number },
): DeviceDefinition {
  const { type, paramType, initialValue } = options;
  return {
    name,
    type,
    primary: 'Position',
    params: [
      defineNameParam(name),
      defineWritableParam('Position', {
        type: paramType,
        dataType: 'int',
        bounds: { min: 0, max: 100, step: 1 },
        uiType: 'esp.ui.slider',
        initialValue,
        isPersistent: true,
      }),
    ],
    handleWrite: ({ value }, cover, node) => moveCover(cover, node, Number(value)),
  };
}

export const BLINDS = defineCover('Blinds', {
  type: 'esp.device.blinds-internal',
  paramType: 'esp.param.blinds-position',
  initialValue: 40,
});

export const GARAGE_DOOR = defineCover('Garage Door', {
  type: 'esp.device.garage-door',
  paramType: 'esp.param.garage-position',
  initialValue: 0,
});

function defineBinarySensor(
  name: string,
  sensorType: 'contact' | 'motion',
  paramName: string,
): DeviceDefinition {
  return {
    name,
    type: `esp.device.${sensorType}-sensor`,
    primary: paramName,
    params: [
      defineNameParam(name),
      defineReadOnlyParam(paramName, {
        type: `esp.param.${sensorType}-detection-state`,
        dataType: 'bool',
        initialValue: false,
      }),
    ],
  };
}

export const CONTACT_SENSOR = defineBinarySensor('Contact Sensor', 'contact', 'Open');
export const MOTION_SENSOR = defineBinarySensor('Motion Sensor', 'motion', 'Motion');
