import { createHash } from 'node:crypto';
import { ARDUINO_PROJECT_NAME, isJsonObject, PARAM_TYPES, SERVICE_TYPES } from '@sdc/contracts';
import { z } from 'zod';
import { computeParamKey, type DeviceConfig, type ParsedConfig } from '../../modules/nodes';
import {
  createLenientListSchema,
  InvalidPayloadError,
  optionalTextSchema,
  parseFirmwareJson,
} from './firmware-json';
import { paramDefinitionSchema } from './param-definition';

/** The examples of ESP-IDF and Arduino name every node "ESP RainMaker Device" or the like. */
const STOCK_NODE_NAME_PATTERN = /^ESP RainMaker\b/i;

const textSchema = z.string().default('').catch('');

const attributesSchema = createLenientListSchema(
  z.object({
    name: z.string(),
    value: z.union([z.string(), z.number(), z.boolean()]).transform(String),
  }),
);

const deviceSchema = z.object({
  name: z.string(),
  type: textSchema,
  primary: optionalTextSchema,
  attributes: attributesSchema,
  params: createLenientListSchema(paramDefinitionSchema),
});

const infoSchema = z.object({
  name: textSchema,
  type: textSchema,
  model: textSchema,
  fw_version: textSchema,
  project_name: textSchema,
  platform: textSchema,
});

const configSchema = z.object({
  config_version: textSchema,
  info: infoSchema.catch(infoSchema.parse({})),
  attributes: attributesSchema,
  devices: createLenientListSchema(deviceSchema),
  services: createLenientListSchema(deviceSchema),
});

function buildDeviceConfig(
  { name, type, primary, attributes, params: definitions }: z.infer<typeof deviceSchema>,
  { isService }: { isService: boolean },
): DeviceConfig {
  const params = new Map(
    definitions.map((definition) => [
      definition.name,
      { key: computeParamKey(name, definition.name), definition },
    ]),
  );
  const primaryParam = primary !== null && params.has(primary) ? primary : null;
  return { name, type, isService, primaryParam, attributes, params };
}

function findUpdateUrlParam(services: z.infer<typeof deviceSchema>[]) {
  const service = services.find(({ type }) => type === SERVICE_TYPES.update);
  const param = service?.params.find(({ type }) => type === PARAM_TYPES.updateUrl);
  return service && param ? { deviceName: service.name, param: param.name } : null;
}

export function parseConfig(document: string): ParsedConfig {
  const json = parseFirmwareJson(document);
  if (!isJsonObject(json))
    throw new InvalidPayloadError(`Config is not a JSON object: payloadLength=${document.length}`);
  const { config_version, info, attributes, devices, services } = configSchema.parse(json);
  // Without node_id, all boards with the same firmware have the same hash.
  const sharedContent = JSON.stringify({ ...json, node_id: undefined });
  // A service replaces a device of the same name, so that the name stays restricted.
  const deviceConfigs = [
    ...devices.map((device) => buildDeviceConfig(device, { isService: false })),
    ...services.map((service) => buildDeviceConfig(service, { isService: true })),
  ];
  const name = info.name.trim();
  return {
    document,
    config: {
      hash: createHash('sha256').update(sharedContent).digest('base64url'),
      name: name === '' || STOCK_NODE_NAME_PATTERN.test(name) ? null : name,
      type: info.type,
      model: info.model,
      fwVersion: info.fw_version,
      projectName: info.project_name,
      chip: info.platform,
      updateUrlParam: findUpdateUrlParam(services),
      configVersion: config_version,
      // Every Arduino core has a RainMaker version before 2.0.0.
      hasRawStrings: (info.project_name || info.model) === ARDUINO_PROJECT_NAME,
      attributes,
      devices: new Map(deviceConfigs.map((device) => [device.name, device])),
    },
  };
}
