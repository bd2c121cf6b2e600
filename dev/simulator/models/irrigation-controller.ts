import type { DeviceDefinition } from '../node/definitions';
import {
  acceptWrite,
  defineNameParam,
  definePowerParam,
  defineWritableParam,
} from './standard-params';

/** A maker's custom device that declares every kind of control. */
export const IRRIGATION_CONTROLLER: DeviceDefinition = {
  name: 'Irrigation',
  type: 'esp.device.other',
  attributes: { 'Serial number': 'IRR-0042', Valves: '4' },
  primary: 'Power',
  params: [
    defineNameParam('Irrigation'),
    definePowerParam(true),
    defineWritableParam('Mode', {
      type: 'esp.param.mode',
      dataType: 'string',
      validStrs: ['Auto', 'Eco', 'Manual'],
      uiType: 'esp.ui.dropdown',
      initialValue: 'Auto',
    }),
    defineWritableParam('Zone', {
      dataType: 'int',
      bounds: { min: 1, max: 4, step: 1 },
      uiType: 'esp.ui.dropdown',
      initialValue: 1,
    }),
    defineWritableParam('Cycles', {
      dataType: 'int',
      bounds: { min: 1, max: 10, step: 1 },
      initialValue: 2,
    }),
    defineWritableParam('Flow rate', {
      dataType: 'float',
      bounds: { min: 0, max: 1, step: 0.1 },
      uiType: 'esp.ui.slider',
      initialValue: 0.3,
    }),
    defineWritableParam('Frost limit', { dataType: 'float', initialValue: 2.5 }),
    defineWritableParam('Note', {
      dataType: 'string',
      uiType: 'esp.ui.text',
      initialValue: 'Tomatoes',
    }),
    defineWritableParam('Pump', {
      dataType: 'bool',
      uiType: 'esp.ui.push-btn-big',
      initialValue: false,
    }),
    defineWritableParam('Water now', {
      dataType: 'bool',
      uiType: 'esp.ui.trigger',
      initialValue: false,
    }),
    defineWritableParam('Indicator colour', {
      type: 'esp.param.hue',
      dataType: 'int',
      bounds: { min: 0, max: 360, step: 1 },
      uiType: 'esp.ui.hue-circle',
      initialValue: 120,
    }),
    defineWritableParam('Spray angle', {
      dataType: 'int',
      bounds: { min: 0, max: 180, step: 5 },
      uiType: 'maker.ui.dial',
      initialValue: 90,
    }),
    defineWritableParam('Calibration', {
      dataType: 'object',
      uiType: 'esp.ui.hidden',
      initialValue: '{"dry":3100,"wet":1250}',
    }),
    {
      name: 'Soil moisture',
      dataType: 'float',
      properties: ['read', 'simple_ts'],
      initialValue: 41.5,
    },
    { name: 'Run count', dataType: 'int', properties: ['read'], initialValue: 0 },
    { name: 'Tank empty', dataType: 'bool', properties: ['read'], initialValue: false },
  ],
  handleWrite(write, controller) {
    // The trigger has no echo; only its effect is reported.
    if (write.paramName === 'Water now') {
      controller.updateValue('Run count', Number(controller.getValue('Run count')) + 1);
    } else {
      acceptWrite(write, controller);
    }
  },
};
