import { z } from 'zod';
import { temperatureUnitSchema } from '../presentation/value-format';
import type { EndpointTable } from './endpoint';
import { idSchema, labelSchema } from './fields';

/** Applies to each list of a user's preferences. */
export const MAX_PREFERENCE_LIST_LENGTH = 2000;
const MAX_OPERATION_COUNT = 10;

const deviceReferenceSchema = z.object({ nodeId: idSchema, deviceName: z.string().max(256) });
export type DeviceReference = z.infer<typeof deviceReferenceSchema>;

export const preferencesSchema = z.object({
  version: z.int().describe('Increases with each change.'),
  temperatureUnit: temperatureUnitSchema,
  favorites: z.array(deviceReferenceSchema),
  hiddenDevices: z.array(deviceReferenceSchema),
  deviceOrder: z.array(deviceReferenceSchema).describe('Unlisted devices follow the listed ones.'),
  roomOrder: z.array(z.string()).describe('Unlisted rooms follow the listed ones.'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const deviceListSchema = z.array(deviceReferenceSchema).max(MAX_PREFERENCE_LIST_LENGTH);
const roomListSchema = z.array(labelSchema).max(MAX_PREFERENCE_LIST_LENGTH);

const preferenceOperationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setTemperatureUnit'),
    temperatureUnit: temperatureUnitSchema,
  }),
  z.object({
    type: z.enum(['addDevices', 'removeDevices']),
    list: z.enum(['favorites', 'hiddenDevices', 'deviceOrder']),
    devices: deviceListSchema,
  }),
  z.object({
    type: z.literal('moveDevices'),
    list: z.enum(['favorites', 'deviceOrder']),
    devices: deviceListSchema,
    before: deviceReferenceSchema,
  }),
  z.object({
    type: z.enum(['addRooms', 'removeRooms']),
    rooms: roomListSchema,
  }),
  z.object({ type: z.literal('moveRooms'), rooms: roomListSchema, before: labelSchema }),
]);
export type PreferenceOperation = z.infer<typeof preferenceOperationSchema>;

export const preferenceEndpoints = {
  getPreferences: {
    method: 'GET',
    path: '/api/account/preferences',
    summary: 'Get the temperature unit and the arrangement of the home screen',
    successStatus: 200,
    response: preferencesSchema,
  },
  updatePreferences: {
    method: 'PATCH',
    path: '/api/account/preferences',
    summary: 'Apply operations to the preferences, all or none',
    body: z.object({ operations: z.array(preferenceOperationSchema).max(MAX_OPERATION_COUNT) }),
    successStatus: 200,
    response: preferencesSchema,
  },
} as const satisfies EndpointTable;
