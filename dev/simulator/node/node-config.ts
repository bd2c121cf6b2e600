import type { BoardModel, DeviceDefinition } from './definitions';

function listAttributes(attributes: Record<string, string>) {
  return Object.entries(attributes).map(([name, value]) => ({ name, value }));
}

function describeDevice({ name, type, attributes, primary, params }: DeviceDefinition) {
  return {
    name,
    type,
    attributes: attributes && listAttributes(attributes),
    primary,
    params: params.map((param) => ({
      name: param.name,
      type: param.type,
      data_type: param.dataType,
      properties: param.properties,
      bounds: param.bounds,
      valid_strs: param.validStrs,
      ui_type: param.uiType,
    })),
  };
}

export function formatNodeConfig(
  nodeId: string,
  model: BoardModel & { version: string },
  services: DeviceDefinition[],
): string {
  return JSON.stringify({
    node_id: nodeId,
    config_version: '2020-03-20',
    info: {
      name: 'ESP RainMaker Device',
      fw_version: model.version,
      type: model.nodeType,
      model: model.projectName,
      project_name: model.projectName,
      platform: 'esp32',
    },
    attributes: listAttributes({ 'cmd-resp': '1' }),
    devices: model.devices.map(describeDevice),
    services: services.map(describeDevice),
  });
}
