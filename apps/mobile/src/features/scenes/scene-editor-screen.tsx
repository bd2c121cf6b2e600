import type { Scene } from '@sdc/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import { t } from '../../i18n';
import { isNodeActionAllowed, selectDevice, useServices } from '../../services';
import { Button, FormTextField, navigateBack, Notice, Screen, Section, Text } from '../../ui';
import {
  ActionEditor,
  captureDeviceState,
  EditConflictNotice,
  EditorScreen,
  groupAssignments,
  useActionSummary,
  useFirstLiveValue,
} from '../action-editor';
import { getAutomationsHref } from '../device-links';
import { NodePlaceholder } from '../loading-states';
import { SceneIconPicker } from './scene-icons';
import { useCanEditScene, useScenes } from './scene-list';
import { useSceneForm } from './use-scene-form';

const SCENES_HREF = getAutomationsHref('scenes');

function SceneForm({ scene }: { scene: Scene | undefined }) {
  const { getState } = useServices().nodeStore.state;
  const { form, isRemoved, conflictingScene, saveScene, deleteScene, ...resolutions } =
    useSceneForm(scene);
  const conflictSummary = useActionSummary(groupAssignments(conflictingScene?.actions ?? []));
  const conflictNotice = conflictingScene && (
    <EditConflictNotice storedTexts={[conflictingScene.name, conflictSummary]} {...resolutions} />
  );
  const { field: iconField } = useController({ control: form.control, name: 'icon' });
  const { field, fieldState } = useController({ control: form.control, name: 'actions' });
  const { value: actions, onChange } = field;

  function captureCurrentState() {
    onChange(
      actions.map((action) => {
        const device = selectDevice(getState(), action);
        const canEdit = isNodeActionAllowed(getState().nodesById.get(action.nodeId), 'control');
        return device && canEdit ? captureDeviceState(device) : action;
      }),
    );
  }

  return (
    <EditorScreen
      kind="scene"
      storedName={scene?.name}
      parentHref={SCENES_HREF}
      form={form}
      formError={fieldState.error?.message}
      conflictNotice={
        isRemoved ? <Notice tone="error" message={t('scenes.unavailable')} /> : conflictNotice
      }
      onSave={saveScene}
      onDelete={deleteScene}
    >
      <ActionEditor
        nodeAction="control"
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
        <SceneIconPicker value={iconField.value} onChange={iconField.onChange} />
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
}

/** Edits the scene in the `id` query parameter, or creates one without it. */
export function SceneEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const storedScene = useScenes().find((candidate) => candidate.id === id);
  const scene = useFirstLiveValue(useCanEditScene(storedScene) ? storedScene : undefined);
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
