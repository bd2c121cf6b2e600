import type { Platform } from '../../platform/platform';
import type { AccountsModule } from '../accounts';
import type { NotificationsModule } from '../notifications';
import { AdminUserService } from './users/admin-users.service';

interface AdminModuleDependencies {
  accounts: AccountsModule;
  notifications: NotificationsModule;
}

/** What administrators see and do. */
export function createAdminModule(
  platform: Platform,
  { accounts, notifications }: AdminModuleDependencies,
) {
  return { adminUserService: new AdminUserService({ ...platform, ...accounts, ...notifications }) };
}
