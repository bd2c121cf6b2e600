import type { Scene } from '@sdc/contracts';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { t } from '../../i18n';
import {
  useIsServerReachable,
  useNodeStore,
  useServices,
  type DeviceAddress,
  type WriteFailure,
  type WriteOutcome,
} from '../../services';
import { getErrorMessage, useSnackbar } from '../../ui';
import { getDeviceKey, getOutcomeFailure } from '../action-editor/eager';
import { getAutomationsHref } from '../device-links';
import { useIsAllowedOnAllNodes } from './scene-list';

export interface DeviceResult extends DeviceAddress {
  /** That of the device's first action that failed. */
  failure: WriteFailure | null;
}

function listDeviceResults({ actions }: Scene, outcomes: WriteOutcome[] = []): DeviceResult[] {
  const resultsByDevice = new Map<string, DeviceResult>();
  for (const [index, { nodeId, deviceName }] of actions.entries()) {
    const outcome = outcomes[index];
    if (outcome === undefined) break;
    const key = getDeviceKey({ nodeId, deviceName });
    const failure = resultsByDevice.get(key)?.failure ?? getOutcomeFailure(outcome);
    resultsByDevice.set(key, { nodeId, deviceName, failure });
  }
  return [...resultsByDevice.values()];
}

export function summarizeResults(results: DeviceResult[]): string {
  const successCount = results.filter(({ failure }) => failure === null).length;
  return t('scenes.run.partial', { successCount, deviceCount: results.length });
}

export type SceneRunControls = ReturnType<typeof useSceneRun>;

/**
 * Runs `scene` and announces the result. All callers share the state of a scene's run. Without
 * `showsResults`, a partial failure is announced with a link to the scene's card.
 */
export function useSceneRun(scene: Scene, { showsResults = false } = {}) {
  const { sceneService } = useServices();
  const showSnackbar = useSnackbar();
  const isServerReachable = useIsServerReachable();
  const canControl = useIsAllowedOnAllNodes(scene, 'control');
  const run = useNodeStore(({ sceneRuns }) => sceneRuns.get(scene.id));
  // The outcomes of another version belong to other actions.
  const outcomes = run?.version === scene.version ? run.outcomes : undefined;
  const results = useMemo(() => listDeviceResults(scene, outcomes), [scene, outcomes]);

  function announceOutcomes(newOutcomes: WriteOutcome[] | undefined) {
    if (!newOutcomes || newOutcomes.some(({ status }) => status === 'cancelled')) return;
    if (newOutcomes.every(({ status }) => status === 'applied')) {
      showSnackbar(t('scenes.run.done', { name: scene.name }));
    } else if (!showsResults) {
      showSnackbar(summarizeResults(listDeviceResults(scene, newOutcomes)), {
        label: t('scenes.run.details'),
        onPress: () => router.navigate(getAutomationsHref('scenes')),
      });
    }
  }

  function startRun(previousOutcomes?: WriteOutcome[]) {
    sceneService
      .runScene(scene, previousOutcomes)
      .then(announceOutcomes, (error: unknown) => showSnackbar(getErrorMessage(error)));
  }

  return {
    canControl,
    canRun: canControl && isServerReachable && scene.actions.length > 0,
    isPending: run?.isPending ?? false,
    /** Empty unless a device has failed. */
    results: results.some(({ failure }) => failure) ? results : [],
    runScene: () => startRun(),
    retryFailedActions: () => startRun(outcomes),
    dismissResults: () => sceneService.dismissRun(scene),
  };
}
