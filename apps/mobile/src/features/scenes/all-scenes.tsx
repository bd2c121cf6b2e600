import { router } from 'expo-router';
import { t } from '../../i18n';
import { useNodeStore } from '../../services';
import { CardStack, EmptyState, ScrollColumn } from '../../ui';
import { CreateButton } from '../action-editor';
import { AddDeviceButton } from '../device-links';
import { SnapshotPlaceholder } from '../loading-states';
import { SceneCard } from './scene-card';
import { selectCreationRestriction, useScenes } from './scene-list';

const TYPICAL_CARD_HEIGHT = 96;

function NewSceneButton({ isInHeader }: { isInHeader?: boolean }) {
  const restriction = useNodeStore(selectCreationRestriction);
  const openEditor = () => router.push('/scenes/edit');
  return (
    restriction === null && (
      <CreateButton kind="scene" isInHeader={isInHeader} onPress={openEditor} />
    )
  );
}

function ScenesPlaceholder() {
  const hasAllNodes = useNodeStore(
    ({ dataStatus }) => dataStatus === 'cached' || dataStatus === 'live',
  );
  const restriction = useNodeStore(selectCreationRestriction);

  if (hasAllNodes) {
    return (
      <EmptyState
        icon="creation"
        title={t('scenes.empty.title')}
        message={t(`scenes.empty.${restriction ?? 'message'}`)}
        action={restriction === 'noDevices' ? <AddDeviceButton /> : <NewSceneButton />}
      />
    );
  }
  return <SnapshotPlaceholder errorTitle={t('scenes.loadFailed')} />;
}

/** An empty list has the button in its content instead. */
export function ScenesHeaderAction() {
  return useScenes().length > 0 && <NewSceneButton isInHeader />;
}

export function AllScenes() {
  const scenes = useScenes();
  return scenes.length > 0 ? (
    <CardStack
      items={scenes}
      renderCard={(scene) => <SceneCard scene={scene} />}
      typicalCardHeight={TYPICAL_CARD_HEIGHT}
    />
  ) : (
    <ScrollColumn>
      <ScenesPlaceholder />
    </ScrollColumn>
  );
}
