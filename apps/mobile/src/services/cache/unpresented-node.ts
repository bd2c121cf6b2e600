import {
  deviceSchema,
  nodeSchema,
  paramSchema,
  presentDevice,
  presentParam,
  type Node,
} from '@sdc/contracts';
import { z } from 'zod';

const params = z.array(
  paramSchema.omit({
    label: true,
    unit: true,
    decimalCount: true,
    isHidden: true,
    isCounter: true,
  }),
);
const serviceSchema = nodeSchema.shape.services.element.extend({ params });
const { nodeId, displayName, primaryParam } = deviceSchema.shape;

/** Migrates a cached node whose devices have no kinds, labels or units. */
export const unpresentedNodeSchema = nodeSchema
  .extend({
    devices: z.array(serviceSchema.extend({ nodeId, displayName, primaryParam })),
    services: z.array(serviceSchema),
  })
  .transform((node): Node => ({
    ...node,
    devices: node.devices.map((storedDevice) => {
      const device = {
        ...storedDevice,
        declaredPrimaryParam: storedDevice.primaryParam,
        overrides: {},
        version: 0,
      };
      return { ...device, ...presentDevice(device, device.overrides, node.room) };
    }),
    services: node.services.map((service) => ({
      ...service,
      params: service.params.map((param) => presentParam(param)),
    })),
  }));
