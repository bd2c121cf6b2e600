import type { Assignment, SceneIcon } from '@sdc/contracts';
import type { Generated, JSONColumnType } from 'kysely';

interface ScenesTable {
  id: string;
  /** The order of creation. */
  sequenceNumber: Generated<number>;
  creatorId: string;
  name: string;
  icon: SceneIcon | null;
  actions: JSONColumnType<Assignment[]>;
  /** The distinct nodes of `actions`. */
  nodeIds: string[];
  version: number;
}

/** The entries of nodes' scene services that must not be imported again. Outlives an ownership. */
interface SceneImportsTable {
  nodeId: string;
  /** The entry's id as JSON text, which can hold any character. */
  entryKey: string;
  /** The entry's author, whose later parts join `sceneId`. Null if it was imported for nobody. */
  userId: string | null;
  /** Null also once the scene is deleted. */
  sceneId: string | null;
}

export interface SceneTables {
  scenes: ScenesTable;
  sceneImports: SceneImportsTable;
}
