import type { SignupPolicy } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { AdminActionLog } from './admin-action-log';

/** Decides who may create an account without an invitation. */
export class SignupPolicyService {
  constructor(
    private readonly database: Database,
    private readonly actionLog: AdminActionLog,
    private readonly signupAllowlist: string[] | null,
  ) {}

  /** `open` until an administrator saves a policy. */
  async getPolicy(): Promise<SignupPolicy> {
    const { signupPolicy } = await this.database
      .selectFrom('serverSettings')
      .select('signupPolicy')
      .executeTakeFirstOrThrow();
    return signupPolicy ?? 'open';
  }

  async savePolicy(
    transaction: Database,
    adminUserId: string,
    signupPolicy: SignupPolicy,
  ): Promise<void> {
    await transaction.updateTable('serverSettings').set({ signupPolicy }).execute();
    const action = { adminUserId, type: 'signupPolicy.changed', target: signupPolicy } as const;
    await this.actionLog.recordAction(action, transaction);
  }

  async requireAllowedEmail(email: string): Promise<void> {
    if ((await this.getPolicy()) === 'invitedOnly') {
      throw new ServiceError('signup_not_allowed', 'Sign-up is closed: signupPolicy=invitedOnly');
    }
    const domain = email.slice(email.lastIndexOf('@'));
    if (this.signupAllowlist?.every((entry) => entry !== email && entry !== domain)) {
      throw new ServiceError('signup_not_allowed', `Not in SIGNUP_ALLOWLIST: email=${email}`);
    }
  }
}
