import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { idempotencyKeySchema, idPathSchema, idSchema, labelSchema } from './fields';
import { assignmentSchema, MAX_WRITE_GROUP_SIZE, writeGroupResponseSchema } from './writes';

export const SCENE_ICONS = [
  'morning',
  'night',
  'home',
  'away',
  'film',
  'meal',
  'reading',
  'party',
  'light',
  'off',
] as const;
export type SceneIcon = (typeof SCENE_ICONS)[number];

export const sceneSchema = z.object({
  id: idSchema,
  name: z.string(),
  icon: z.enum(SCENE_ICONS).nullable(),
  actions: z.array(assignmentSchema),
  creatorId: idSchema,
  version: z.int(),
});
export type Scene = z.infer<typeof sceneSchema>;

const sceneFieldsSchema = z.object({
  name: labelSchema,
  icon: sceneSchema.shape.icon.optional(),
  actions: z
    .array(assignmentSchema)
    .max(MAX_WRITE_GROUP_SIZE, `A scene can change at most ${MAX_WRITE_GROUP_SIZE} settings`)
    .describe('Of several actions for one param, the last one is kept.'),
});

const newSceneSchema = sceneFieldsSchema.extend({ idempotencyKey: idempotencyKeySchema });
export type NewScene = z.infer<typeof newSceneSchema>;

const versionSchema = z.int().optional().describe('Any version but the current one gets 409.');

const sceneChangesSchema = sceneFieldsSchema.partial().extend({ version: versionSchema });
export type SceneChanges = z.infer<typeof sceneChangesSchema>;

const sceneRunOptionsSchema = z.object({
  version: versionSchema,
  actionIndexes: z
    .array(z.int().min(0))
    .max(MAX_WRITE_GROUP_SIZE)
    .optional()
    .describe('Runs only these actions, in the order of the scene.'),
});
export type SceneRunOptions = z.infer<typeof sceneRunOptionsSchema>;

export const sceneEndpoints = {
  listScenes: {
    method: 'GET',
    path: '/api/scenes',
    summary: 'List the scenes of whose nodes the caller may read all',
    tokenScope: 'read',
    successStatus: 200,
    response: z.object({ scenes: z.array(sceneSchema) }),
  },
  createScene: {
    method: 'POST',
    path: '/api/scenes',
    summary: 'Create a scene',
    body: newSceneSchema,
    successStatus: 201,
    response: sceneSchema,
  },
  getScene: {
    method: 'GET',
    path: '/api/scenes/:id',
    summary: 'Get a scene',
    tokenScope: 'read',
    params: idPathSchema,
    successStatus: 200,
    response: sceneSchema,
  },
  updateScene: {
    method: 'PATCH',
    path: '/api/scenes/:id',
    summary: 'Change a scene, as its creator or the primary user of all its nodes',
    params: idPathSchema,
    body: sceneChangesSchema,
    successStatus: 200,
    response: sceneSchema,
  },
  deleteScene: {
    method: 'DELETE',
    path: '/api/scenes/:id',
    summary: 'Delete a scene, as its creator or the primary user of all its nodes',
    params: idPathSchema,
    successStatus: 204,
  },
  runScene: {
    method: 'POST',
    path: '/api/scenes/:id/run',
    summary: 'Send the actions of a scene as one write group',
    tokenScope: 'control',
    params: idPathSchema,
    body: sceneRunOptionsSchema.optional(),
    successStatus: 202,
    response: writeGroupResponseSchema,
  },
} as const satisfies EndpointTable;
