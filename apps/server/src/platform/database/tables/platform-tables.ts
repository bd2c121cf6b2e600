import type { ColumnType, Generated } from 'kysely';

interface JobsTable {
  id: Generated<number>;
  type: string;
  payload: ColumnType<unknown, string, never>;
  groupKey: string | null;
  dueAt: Date;
  attemptCount: Generated<number>;
  /** The server process that is running the job. */
  processId: number | null;
}

export interface PlatformTables {
  migrations: { name: string };
  jobs: JobsTable;
  /** One row. `expectedAt` is null until the first start. */
  clockCheckpoint: { expectedAt: Date | null; deviationDurationMs: number };
}
