import { router } from 'expo-router';
import { t } from '../../i18n';
import { useIsServerReachable, useNodeStore } from '../../services';
import { Button, EmptyState, Screen, ScrollColumn } from '../../ui';
import { AddDeviceButton } from '../device-links';
import { SnapshotPlaceholder } from '../loading-states';
import { SceneCards } from './scene-cards';
import { selectCreationRestriction, useScenes } from './scene-list';

function CreateButton({ isInHeader }: { isInHeader?: boolean }) {
  const isServerReachable = useIsServerReachable();
  const restriction = useNodeStore(selectCreationRestriction);
  return (
    restriction === null && (
      <Button
        {...(isInHeader && { variant: 'tonal', size: 'small' })}
        icon="plus"
        label={t('automations.create.scene')}
        disabled={!isServerReachable}
        onPress={() => router.push('/scenes/edit')}
      />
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
        action={restriction === 'noDevices' ? <AddDeviceButton /> : <CreateButton />}
      />
    );
  }
  return <SnapshotPlaceholder errorTitle={t('scenes.loadFailed')} />;
}

export function ScenesScreen() {
  const scenes = useScenes();
  return (
    <Screen
      variant="tab"
      isScrollable={false}
      title={t('scenes.title')}
      actions={scenes.length > 0 && <CreateButton isInHeader />}
    >
      {scenes.length > 0 ? (
        <SceneCards scenes={scenes} />
      ) : (
        <ScrollColumn>
          <ScenesPlaceholder />
        </ScrollColumn>
      )}
    </Screen>
  );
}
