/** Makes the config of `buildPanelConfig` about 110 KB long. */
export const LARGE_PARAM_COUNT = 1000;

export function listPanelParamNames(paramCount: number): string[] {
  return Array.from({ length: paramCount }, (_value, index) => `Channel ${index}`);
}

/** A config with one device of integer params. Each `model` has its own entry in the config cache. */
export function buildPanelConfig(model: string, paramCount: number) {
  const params = listPanelParamNames(paramCount).map((name) => ({
    name,
    data_type: 'int',
    properties: ['read', 'write'],
    bounds: { min: 0, max: 1_000_000, step: 1 },
  }));
  return {
    config_version: '2020-03-20',
    info: { name: 'Panel', fw_version: '1.0.0', type: 'Panel', model },
    devices: [{ name: 'Panel', params }],
  };
}
