import type { Database, Tables } from '../../platform/database/database';

export type TaskState = Tables['maintenanceTasks'];

export class MaintenanceRepository {
  constructor(private readonly database: Database) {}

  findTask(name: string): Promise<TaskState | undefined> {
    return this.database
      .selectFrom('maintenanceTasks')
      .selectAll()
      .where('name', '=', name)
      .executeTakeFirst();
  }

  async saveTask(state: TaskState): Promise<void> {
    await this.database
      .insertInto('maintenanceTasks')
      .values(state)
      .onConflict((conflict) => conflict.column('name').doUpdateSet(state))
      .execute();
  }

  async deleteTask(name: string): Promise<void> {
    await this.database.deleteFrom('maintenanceTasks').where('name', '=', name).execute();
  }
}
