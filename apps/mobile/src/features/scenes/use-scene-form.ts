import { zodResolver } from '@hookform/resolvers/zod';
import { labelSchema, MAX_WRITE_GROUP_SIZE, sceneSchema, type Scene } from '@sdc/contracts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n';
import { useIdempotencyKey, useNodeStore, useServices } from '../../services';
import { actionsFieldSchema, groupAssignments, listAssignments } from '../action-editor';

const sceneFormSchema = z.object({
  name: labelSchema,
  icon: sceneSchema.shape.icon,
  actions: actionsFieldSchema.superRefine((actions, context) => {
    const count = listAssignments(actions).length;
    if (count <= MAX_WRITE_GROUP_SIZE) return;
    context.addIssue(
      t('scenes.tooManySettings', { settingCount: count, limit: MAX_WRITE_GROUP_SIZE }),
    );
  }),
});
type SceneValues = z.infer<typeof sceneFormSchema>;

function getFormValues(scene: Scene | undefined): SceneValues {
  const { name = '', icon = null, actions = [] } = scene ?? {};
  return { name, icon, actions: groupAssignments(actions) };
}

/** Saves only over a version of the scene that the user has seen. */
export function useSceneForm(initialScene: Scene | undefined) {
  const { sceneService } = useServices();
  const idempotencyKey = useIdempotencyKey();
  const [version, setVersion] = useState(initialScene?.version);
  const scene = useNodeStore(({ scenes }) => scenes.find(({ id }) => id === initialScene?.id));
  const form = useForm({
    resolver: zodResolver(sceneFormSchema),
    defaultValues: getFormValues(initialScene),
  });

  return {
    form,
    isRemoved: initialScene !== undefined && scene === undefined,
    /** The stored scene, if it has changed since the form was filled. */
    conflictingScene: scene?.version === version ? undefined : scene,
    keepEdits: () => setVersion(scene?.version),
    discardEdits: () => {
      form.reset(getFormValues(scene));
      setVersion(scene?.version);
    },
    saveScene: async (values: SceneValues) => {
      const fields = { ...values, actions: listAssignments(values.actions) };
      if (initialScene) await sceneService.updateScene(initialScene.id, { ...fields, version });
      else await sceneService.createScene({ ...fields, idempotencyKey });
      return null;
    },
    deleteScene: async () => {
      if (initialScene) await sceneService.deleteScene(initialScene.id);
      return null;
    },
  };
}
