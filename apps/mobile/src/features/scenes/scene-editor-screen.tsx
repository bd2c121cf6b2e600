import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { memo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n';
import { selectDevice, useServices } from '../../services';
import { Button, FormTextField, navigateBack, Screen, Section, Text } from '../../ui';
import {
  ActionEditor,
  actionsFieldSchema,
  canWriteAutomations,
  captureDeviceState,
  EditorScreen,
  generateEntryId,
  nameFieldSchema,
  planRemoval,
  useFirstLiveValue,
  type EntryKey,
} from '../action-editor';
import { NodePlaceholder } from '../loading-states';
import { planSceneSave, useScenes, type Scene } from './scene-list';

const SCENES_HREF = '/scenes';
const sceneFormSchema = z.object({ name: nameFieldSchema, actions: actionsFieldSchema });

// Each node that saves the scene renders the parent again.
const SceneForm = memo(function SceneForm({ scene }: { scene: Scene | undefined }) {
  const services = useServices();
  const { getState } = services.nodeStore.state;
  const [id] = useState(() => scene?.id ?? generateEntryId(services));
  const entryKey: EntryKey = { kind: 'scene', id };
  const name = scene?.names[0] ?? '';
  const form = useForm({
    resolver: zodResolver(sceneFormSchema),
    defaultValues: { name, actions: scene?.actions ?? [] },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'actions' });
  const { value: actions, onChange } = field;

  function captureCurrentState() {
    onChange(
      actions.map((action) => {
        const device = selectDevice(getState(), action);
        const canEdit = canWriteAutomations(getState().nodesById.get(action.nodeId), 'scene');
        return device && canEdit ? captureDeviceState(device) : action;
      }),
    );
  }

  return (
    <EditorScreen
      entryKey={entryKey}
      storedName={scene && name}
      parentHref={SCENES_HREF}
      form={form}
      formError={fieldState.error?.message}
      createSavePlanner={(values) => (node) => planSceneSave(node, entryKey, values)}
      planDeletion={(node) => planRemoval(node, entryKey)}
    >
      <ActionEditor
        entryKey={entryKey}
        value={actions}
        onChange={onChange}
        listNodes={() => [...getState().nodesById.values()]}
        createAction={captureDeviceState}
        submitCount={form.formState.submitCount}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('automations.name')}
          placeholder={t('scenes.namePlaceholder')}
          autoComplete="off"
        />
        <Section
          title={t('scenes.devices', { count: actions.length })}
          action={
            actions.length > 0 && (
              <Button
                variant="text"
                size="small"
                label={t('scenes.useCurrentState')}
                onPress={captureCurrentState}
              />
            )
          }
        >
          {actions.length === 0 && <Text color="onSurfaceVariant">{t('scenes.introduction')}</Text>}
        </Section>
      </ActionEditor>
    </EditorScreen>
  );
});

/** Edits the scene in the `id` query parameter, or creates one without it. */
export function SceneEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const scene = useFirstLiveValue(useScenes().find((candidate) => candidate.id === id));
  if (scene || !id) return <SceneForm scene={scene} />;
  return (
    <Screen title={t('automations.edit.scene')} parentHref={SCENES_HREF}>
      <NodePlaceholder
        closeMessage={t('scenes.unavailable')}
        onClose={() => navigateBack(SCENES_HREF)}
      />
    </Screen>
  );
}
