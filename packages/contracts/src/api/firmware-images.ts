import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idPathSchema, idSchema, labelSchema, normalizeLabel, timestampSchema } from './fields';
import { updateReasonSchema } from './firmware-updates';

export const MAX_FIRMWARE_IMAGE_SIZE = 16 * 1024 * 1024;
export const MAX_ROLLOUT_NODE_COUNT = 5000;
/** The project name of every sketch, from the precompiled descriptor of the Arduino core. */
export const ARDUINO_PROJECT_NAME = 'arduino-lib-builder';

export const FIRMWARE_ADMIN_ACCESS = { isAdminOnly: true, tokenScope: 'firmware' } as const;

export const firmwareImageSchema = z.object({
  id: idSchema,
  label: z.string(),
  sha256: z.string().describe('Of the whole file, in hexadecimal.'),
  size: z.int(),
  chip: z.string().describe("As the `platform` of a node's config, such as `esp32c3`."),
  projectName: z.string(),
  version: z.string(),
  isArduino: z
    .boolean()
    .describe('`projectName` and `version` then name the core, not the sketch.'),
  createdAt: timestampSchema,
});
export type FirmwareImage = z.infer<typeof firmwareImageSchema>;

export const firmwareImageChangesSchema = z.object({ label: labelSchema });

/** Returns what tells `image` from others for a person: its version, or the label of a sketch. */
export function getFirmwareName(image: Pick<FirmwareImage, 'isArduino' | 'label' | 'version'>) {
  return image.isArduino || image.version === '' ? image.label : image.version;
}

export const rolloutNodeIdsSchema = z
  .array(idSchema)
  .overwrite((nodeIds) => [...new Set(nodeIds)])
  .min(1, 'Choose at least one node')
  .max(MAX_ROLLOUT_NODE_COUNT, `Choose at most ${MAX_ROLLOUT_NODE_COUNT} nodes`);

const nodeCompatibilitySchema = z.object({
  nodeId: idSchema,
  isCompatible: z.boolean(),
  ...updateReasonSchema.shape,
  installedImageId: idSchema.nullable().describe('The image of its last successful update.'),
});
export type NodeCompatibility = z.infer<typeof nodeCompatibilitySchema>;

export const firmwareImageEndpoints = {
  listFirmwareImages: {
    method: 'GET',
    path: '/api/firmware-images',
    summary: 'List the firmware images, newest first',
    ...FIRMWARE_ADMIN_ACCESS,
    successStatus: 200,
    response: z.object({ firmwareImages: z.array(firmwareImageSchema) }),
  },
  uploadFirmwareImage: {
    method: 'POST',
    path: '/api/firmware-images',
    summary: 'Upload an application image; a file that is already stored keeps its id',
    ...FIRMWARE_ADMIN_ACCESS,
    query: z.object({
      label: z
        .string()
        .transform((label) => normalizeLabel(label) || undefined)
        .pipe(labelSchema.optional())
        .optional(),
    }),
    contentType: 'application/octet-stream',
    body: z
      .custom<Uint8Array<ArrayBuffer>>((body) => body instanceof Uint8Array, 'Choose a .bin file')
      .meta({ type: 'string', format: 'binary' }),
    successStatus: 201,
    response: firmwareImageSchema,
  },
  getFirmwareImage: {
    method: 'GET',
    path: '/api/firmware-images/:id',
    summary: 'Get a firmware image',
    ...FIRMWARE_ADMIN_ACCESS,
    params: idPathSchema,
    successStatus: 200,
    response: firmwareImageSchema,
  },
  renameFirmwareImage: {
    method: 'PATCH',
    path: '/api/firmware-images/:id',
    summary: 'Change the label of a firmware image',
    ...FIRMWARE_ADMIN_ACCESS,
    params: idPathSchema,
    body: firmwareImageChangesSchema,
    successStatus: 200,
    response: firmwareImageSchema,
  },
  deleteFirmwareImage: {
    method: 'DELETE',
    path: '/api/firmware-images/:id',
    summary: 'Delete an image that no node is waiting for; its rollouts remain',
    ...FIRMWARE_ADMIN_ACCESS,
    params: idPathSchema,
    successStatus: 204,
  },
  checkFirmwareCompatibility: {
    method: 'POST',
    path: '/api/firmware-images/:id/compatibility',
    summary: 'Find out which nodes can take an image, and why the others cannot',
    ...FIRMWARE_ADMIN_ACCESS,
    params: idPathSchema,
    body: z.object({ nodeIds: rolloutNodeIdsSchema }),
    successStatus: 200,
    response: z.object({ nodes: z.array(nodeCompatibilitySchema) }),
  },
} as const satisfies EndpointTable;
