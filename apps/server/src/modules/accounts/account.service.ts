import type { User } from '@sdc/contracts';
import { ServiceError } from '../../platform/errors';
import type { Principal } from '../../platform/http/authentication';
import type { SessionService } from './sessions/sessions.service';
import { formatUser, type UserRecord, type UserService } from './users/users.service';

interface PasswordConfirmation {
  userId: string;
  password: string;
  ipAddress: string;
}

/** What signed-in users do with their own account. */
export class AccountService {
  constructor(
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
  ) {}

  async getAccount({ userId, sessionId }: Principal): Promise<User> {
    const user = await this.requireUser(userId);
    return formatUser(user, await this.sessionService.getPushToken(sessionId));
  }

  async updateAccount(principal: Principal, changes: { displayName: string | null }) {
    await this.userService.setDisplayName(principal.userId, changes.displayName);
    return this.getAccount(principal);
  }

  async changePassword(request: PasswordConfirmation & Principal & { newPassword: string }) {
    await this.requirePassword(request);
    await this.userService.changePassword(request, request.newPassword);
  }

  async deleteAccount(request: PasswordConfirmation): Promise<void> {
    await this.requirePassword(request);
    await this.userService.deleteUser(request.userId);
  }

  private async requireUser(userId: string): Promise<UserRecord> {
    const user = await this.userService.findUserById(userId);
    if (!user) throw new ServiceError('unauthenticated', `User is deleted: userId=${userId}`);
    return user;
  }

  private async requirePassword({ userId, password, ipAddress }: PasswordConfirmation) {
    const { email } = await this.requireUser(userId);
    if (!(await this.userService.verifyCredentials({ email, password, ipAddress }))) {
      throw new ServiceError('incorrect_password', `Current password is wrong: userId=${userId}`);
    }
  }
}
