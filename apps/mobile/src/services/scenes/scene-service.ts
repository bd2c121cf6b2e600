import type { NewScene, Scene, SceneChanges } from '@sdc/contracts';
import type { NodeStateStore } from '../nodes/node-state';
import type { SceneRun, WriteOutcome } from '../nodes/node-store';
import type { NodeSynchronizer } from '../nodes/node-synchronizer';
import { NOT_CONFIRMED } from '../nodes/write-tracker';

/** Commands reject with `ApiError`. Scenes and their runs are in `NodeStore.state`. */
export interface SceneService {
  createScene: (scene: NewScene) => Promise<void>;
  updateScene: (id: string, changes: SceneChanges) => Promise<void>;
  deleteScene: (id: string) => Promise<void>;
  /**
   * Resolves with one outcome per action. The actions that `previousOutcomes` shows as applied are
   * not sent again. Resolves with undefined if the scene is already running.
   */
  runScene: (
    scene: Scene,
    previousOutcomes?: WriteOutcome[],
  ) => Promise<WriteOutcome[] | undefined>;
  dismissRun: (scene: Scene) => void;
}

export function createSceneService(
  store: NodeStateStore,
  requireSynchronizer: () => NodeSynchronizer,
): SceneService {
  const getRun = (sceneId: string) => store.getState().sceneRuns.get(sceneId);

  function setRun(sceneId: string, run: SceneRun) {
    store.setState(({ sceneRuns }) => ({ sceneRuns: new Map(sceneRuns).set(sceneId, run) }));
  }

  return {
    async createScene(body) {
      const { api, processor } = requireSynchronizer();
      processor.processEvent({ type: 'scene.updated', scene: await api.createScene({ body }) });
    },
    async updateScene(id, body) {
      const { api, processor } = requireSynchronizer();
      const scene = await api.updateScene({ params: { id }, body });
      processor.processEvent({ type: 'scene.updated', scene });
    },
    async deleteScene(id) {
      const { api, processor } = requireSynchronizer();
      await api.deleteScene({ params: { id } });
      processor.processEvent({ type: 'scene.removed', sceneId: id });
    },
    async runScene({ id, version, actions }, previousOutcomes = []) {
      if (getRun(id)?.isPending) return undefined;
      const { api, trackWriteGroup } = requireSynchronizer();
      const outcomes = [...previousOutcomes];
      const actionIndexes = [...actions.keys()].filter(
        (index) => outcomes[index]?.status !== 'applied',
      );
      const pendingRun = { version, isPending: true, outcomes: previousOutcomes };
      setRun(id, pendingRun);
      try {
        const request = { params: { id }, body: { version, actionIndexes } };
        const newOutcomes = await trackWriteGroup(() => api.runScene(request));
        for (const index of actionIndexes) outcomes[index] = newOutcomes.shift() ?? NOT_CONFIRMED;
        return outcomes;
      } finally {
        // After a sign-out, the store belongs to the next session.
        if (getRun(id) === pendingRun) setRun(id, { version, isPending: false, outcomes });
      }
    },
    dismissRun: ({ id, version }) => setRun(id, { version, isPending: false, outcomes: [] }),
  };
}
