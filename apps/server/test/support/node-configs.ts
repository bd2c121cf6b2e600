/** A readable and writable param in the firmware's config format. */
export function buildParam(name: string, dataType: string, fields = {}) {
  return { name, data_type: dataType, properties: ['read', 'write'], ...fields };
}

function buildService(name: string, type: string, params: object[]) {
  return { name, type: `esp.service.${type}`, params };
}

export const LIGHT_CONFIG = {
  config_version: '2020-03-20',
  info: { name: 'ESP RainMaker Device', fw_version: '1.2.0', type: 'Lightbulb', model: 'lamp' },
  attributes: [{ name: 'serial', value: 'A-17' }],
  devices: [
    {
      name: 'Light',
      type: 'esp.device.lightbulb',
      primary: 'Power',
      params: [
        buildParam('Name', 'string', { type: 'esp.param.name' }),
        buildParam('Power', 'bool', { type: 'esp.param.power', ui_type: 'esp.ui.toggle' }),
        buildParam('Brightness', 'int', { bounds: { min: 0, max: 100, step: 1 } }),
        buildParam('Fade', 'float', { bounds: { min: 0, max: 2, step: 0.1 } }),
        buildParam('Mode', 'string', { valid_strs: ['warm', 'cool'] }),
        buildParam('Blink', 'bool', { ui_type: 'esp.ui.trigger' }),
        buildParam('Temperature', 'float', { properties: ['read', 'time_series'] }),
      ],
    },
  ],
  services: [
    buildService('Time', 'time', [
      buildParam('TZ', 'string', { type: 'esp.param.tz' }),
      buildParam('TZ-POSIX', 'string', { type: 'esp.param.tz_posix' }),
    ]),
    buildService('Schedule', 'schedule', [
      buildParam('Schedules', 'array', { type: 'esp.param.schedules', bounds: { max: 3 } }),
    ]),
    buildService('Scenes', 'scenes', [
      buildParam('Scenes', 'array', { type: 'esp.param.scenes', bounds: { max: 3 } }),
    ]),
    buildService('System', 'system', [
      buildParam('Reboot', 'bool', { type: 'esp.param.reboot' }),
      buildParam('Factory-Reset', 'bool', { type: 'esp.param.factory-reset' }),
    ]),
    buildService('Local Control', 'local_control', [
      buildParam('POP', 'string', { properties: ['read'] }),
    ]),
  ],
};

export const LIGHT_VALUES = {
  Light: { Name: 'Light', Power: false, Brightness: 25 },
  Schedule: { Schedules: [] },
  Scenes: { Scenes: [] },
  'Local Control': { POP: 'local-secret' },
};
