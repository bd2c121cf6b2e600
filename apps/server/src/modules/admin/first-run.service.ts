import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import type { FirstRunRequest } from '@sdc/contracts';
import { deriveKey } from '../../platform/config/config';
import { runTransaction } from '../../platform/database/transaction';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import { listAdminIds, lockAdminIds, type AccountsModule } from '../accounts';

const TOKEN_LENGTH = 32;

type FirstRunDependencies = Pick<Platform, 'config' | 'database'> &
  Pick<AccountsModule, 'adminActionLog' | 'signupPolicyService' | 'userService'>;

function createUsedLinkError(): ServiceError {
  return new ServiceError('forbidden', 'The server already has an administrator', {
    userMessage: 'This link has been used. Sign in instead.',
  });
}

/**
 * Appoints the first administrator. Every process derives the same link. It works once, because a
 * server that has had an administrator always keeps one.
 */
export class FirstRunService {
  constructor(private readonly dependencies: FirstRunDependencies) {}

  async isPending(): Promise<boolean> {
    return (await listAdminIds(this.dependencies.database)).length === 0;
  }

  /** The token is the fragment, which a browser puts in neither a request line nor a Referer. */
  async getLinkUrl(): Promise<string | null> {
    if (!(await this.isPending())) return null;
    return `${this.dependencies.config.publicUrl}/first-run#${await this.deriveToken()}`;
  }

  /** An existing account, as on an upgraded server, is confirmed by its password. */
  async appointAdmin(request: FirstRunRequest & { ipAddress: string }): Promise<void> {
    const { adminActionLog, database, signupPolicyService, userService } = this.dependencies;
    const { email, password, signupPolicy } = request;
    await this.requireValidToken(request.token);
    const existingUser = await userService.verifyCredentials(request);

    await runTransaction(database, async (scope) => {
      const { transaction } = scope;
      if ((await lockAdminIds(transaction)).length > 0) throw createUsedLinkError();
      const user = existingUser ?? (await userService.createUser(email, password, transaction));
      if (user === undefined) {
        throw new ServiceError('incorrect_password', `Password is wrong: email=${email}`, {
          userMessage: 'This address already has an account. Enter its password.',
        });
      }
      await userService.updateFlags(scope, user.id, { isAdmin: true });
      const action = { adminUserId: user.id, type: 'user.adminGranted', target: email } as const;
      await adminActionLog.recordAction(action, transaction);
      await signupPolicyService.savePolicy(transaction, user.id, signupPolicy);
    });
  }

  private async requireValidToken(token: string): Promise<void> {
    if (!(await this.isPending())) throw createUsedLinkError();
    const expectedHash = hash('sha256', await this.deriveToken(), 'buffer');
    if (timingSafeEqual(hash('sha256', token, 'buffer'), expectedHash)) return;
    throw new ServiceError('forbidden', 'token is not that of the first-run link', {
      userMessage:
        'This link is incomplete or belongs to another server. Copy the whole link that the server printed.',
    });
  }

  private async deriveToken(): Promise<string> {
    const { config, database } = this.dependencies;
    const settings = database.selectFrom('serverSettings').select('firstRunNonce');
    const { firstRunNonce } = await settings.executeTakeFirstOrThrow();
    const hmac = createHmac('sha256', deriveKey(config.appSecret, 'first-run'));
    return hmac.update(firstRunNonce).digest('hex').slice(0, TOKEN_LENGTH);
  }
}
