import type { AdminAction } from '@sdc/contracts';
import type { Clock } from '../../../platform/clock';
import type { Database } from '../../../platform/database/database';

export interface NewAdminAction extends Pick<AdminAction, 'type' | 'target'> {
  /** Null for the CLI. */
  adminUserId: string | null;
}

/** Entries hold text instead of references, so that they outlive the users and nodes they name. */
export class AdminActionLog {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** With the action's `transaction`, the entry commits together with the action. */
  async recordAction(action: NewAdminAction, transaction = this.database): Promise<void> {
    const { adminUserId, type, target } = action;
    const adminEmail = transaction
      .selectFrom('users')
      .select('email')
      .where('id', '=', adminUserId);
    await transaction
      .insertInto('adminActions')
      .values({ type, target, adminEmail, createdAt: this.clock.getDate() })
      .execute();
  }

  /** Newest first. */
  async listActions(limit: number, beforeId = Number.MAX_SAFE_INTEGER): Promise<AdminAction[]> {
    const rows = await this.database
      .selectFrom('adminActions')
      .selectAll()
      .where('id', '<', beforeId)
      .orderBy('id', 'desc')
      .limit(limit)
      .execute();
    return rows.map((row) => ({
      ...row,
      id: String(row.id),
      createdAt: row.createdAt.toISOString(),
    }));
  }
}
