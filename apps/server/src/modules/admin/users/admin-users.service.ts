import { runTransaction, type TransactionScope } from '../../../platform/database/transaction';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { AccountsModule, NewAdminAction } from '../../accounts';
import type { NotificationService } from '../../notifications';

type AdminUserId = NewAdminAction['adminUserId'];

interface AdminUserDependencies
  extends
    Pick<Platform, 'config' | 'database'>,
    Pick<AccountsModule, 'adminActionLog' | 'mailService' | 'userService'> {
  notificationService: NotificationService;
}

const PASSWORD_RESET_NOTICE = {
  subject: 'An administrator reset your password',
  introduction: 'You were signed out everywhere, and your API tokens were revoked.',
  conclusion:
    'Sign in with the password that the administrator gives you, then change it in Settings.',
};

/** What administrators and the CLI do with accounts. Each change commits with its log entry. */
export class AdminUserService {
  constructor(private readonly dependencies: AdminUserDependencies) {}

  createUser(
    adminUserId: AdminUserId,
    { email, password, isAdmin }: { email: string; password: string; isAdmin?: boolean },
  ): Promise<{ id: string }> {
    const { database, userService } = this.dependencies;
    const recordAction = this.createRecorder(adminUserId, email);
    return runTransaction(database, async (scope) => {
      const user = await userService.createUser(email, password, scope.transaction);
      if (!user) throw new ServiceError('user_exists', `User already exists: email=${email}`);
      await recordAction(scope, 'user.created');
      if (isAdmin) {
        await userService.updateFlags(scope, user.id, { isAdmin });
        await recordAction(scope, 'user.adminGranted');
      }
      return { id: user.id };
    });
  }

  async updateUser(
    adminUserId: AdminUserId,
    userId: string,
    flags: { isAdmin?: boolean; isDisabled?: boolean },
  ): Promise<void> {
    const { database, userService } = this.dependencies;
    const user = await this.requireUser(userId);
    const recordAction = this.createRecorder(adminUserId, user.email);
    const isAdmin = flags.isAdmin === user.isAdmin ? undefined : flags.isAdmin;
    const isDisabled = flags.isDisabled === user.isDisabled ? undefined : flags.isDisabled;
    if (isAdmin === undefined && isDisabled === undefined) return;
    await runTransaction(database, async (scope) => {
      await userService.updateFlags(scope, userId, { isAdmin, isDisabled });
      if (isAdmin !== undefined) {
        await recordAction(scope, isAdmin ? 'user.adminGranted' : 'user.adminRevoked');
      }
      if (isDisabled !== undefined) {
        await recordAction(scope, isDisabled ? 'user.disabled' : 'user.enabled');
      }
    });
  }

  /** Tells the user in the feed, and by e-mail because the user can no longer open the feed. */
  async resetPassword(adminUserId: AdminUserId, userId: string, password: string): Promise<void> {
    const { config, mailService, notificationService, userService } = this.dependencies;
    const { email } = await this.requireUser(userId);
    const recordAction = this.createRecorder(adminUserId, email);
    await userService.resetPassword(userId, password, async (scope) => {
      await recordAction(scope, 'user.passwordReset');
      await notificationService.notifyUsers(scope, [userId], {
        type: 'account.passwordReset',
        title: PASSWORD_RESET_NOTICE.subject,
        body: `${PASSWORD_RESET_NOTICE.introduction} Choose a password of your own in Settings.`,
        nodeId: null,
        shareRequestId: null,
      });
    });
    if (config.mail) mailService.enqueueMail(email, PASSWORD_RESET_NOTICE);
  }

  async deleteUser(adminUserId: AdminUserId, userId: string): Promise<void> {
    const recordAction = this.createRecorder(adminUserId, (await this.requireUser(userId)).email);
    await this.dependencies.userService.deleteUser(userId, (scope) =>
      recordAction(scope, 'user.deleted'),
    );
  }

  private createRecorder(adminUserId: AdminUserId, target: string) {
    return ({ transaction }: TransactionScope, type: NewAdminAction['type']) =>
      this.dependencies.adminActionLog.recordAction({ adminUserId, type, target }, transaction);
  }

  private async requireUser(userId: string) {
    const user = await this.dependencies.userService.findUserById(userId);
    if (user) return user;
    throw new ServiceError('user_not_found', `User not found: userId=${userId}`, {
      userMessage: 'This account no longer exists',
    });
  }
}
