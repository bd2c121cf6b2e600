/** RainMaker service types with product behaviour. Service names vary by firmware; types do not. */
export const SERVICE_TYPES = {
  time: 'esp.service.time',
  schedule: 'esp.service.schedule',
  scenes: 'esp.service.scenes',
  system: 'esp.service.system',
} as const;

/** RainMaker param types with product behaviour. */
export const PARAM_TYPES = {
  name: 'esp.param.name',
  power: 'esp.param.power',
  brightness: 'esp.param.brightness',
  saturation: 'esp.param.saturation',
  intensity: 'esp.param.intensity',
  hue: 'esp.param.hue',
  colorTemperature: 'esp.param.cct',
  speed: 'esp.param.speed',
  direction: 'esp.param.direction',
  temperature: 'esp.param.temperature',
  targetTemperature: 'esp.param.setpoint-temperature',
  airConditionerMode: 'esp.param.ac-mode',
  humidity: 'esp.param.humidity',
  lockState: 'esp.param.lockstate',
  blindsPosition: 'esp.param.blinds-position',
  garagePosition: 'esp.param.garage-position',
  contactState: 'esp.param.contact-detection-state',
  motionState: 'esp.param.motion-detection-state',
  bellPressed: 'esp.param.bell-pressed',
  timeZone: 'esp.param.tz',
  posixTimeZone: 'esp.param.tz_posix',
  schedules: 'esp.param.schedules',
  scenes: 'esp.param.scenes',
  reboot: 'esp.param.reboot',
  wifiReset: 'esp.param.wifi-reset',
  factoryReset: 'esp.param.factory-reset',
} as const;
