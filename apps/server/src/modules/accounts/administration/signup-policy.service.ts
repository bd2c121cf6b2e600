import type { SignupPolicy } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import { DomainEvent } from '../../../platform/events/domain-event';
import type { AdminActionLog } from './admin-action-log';

export interface Applicant {
  email: string;
  invitationToken?: string;
}

export interface Admission extends Required<Applicant> {
  /** True in the transaction that creates the user, and false for a check before it. */
  isUserCreated: boolean;
}

/** Decides who may create an account. */
export class SignupPolicyService {
  /** Runs for an applicant whom the policy refuses. A handler throws unless it admits them. */
  readonly admissionEvent = new DomainEvent<[Database, Admission]>();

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

  async requireAllowedApplicant(applicant: Applicant): Promise<void> {
    const invitee = await this.checkPolicy(applicant);
    if (invitee === null) return;
    await this.admissionEvent.runHandlers(this.database, { ...invitee, isUserCreated: false });
  }

  /** `createUser` returns undefined for a registered address, which uses up no invitation. */
  async admitApplicant<User>(
    applicant: Applicant,
    createUser: (transaction?: Database) => Promise<User | undefined>,
  ): Promise<User | undefined> {
    const invitee = await this.checkPolicy(applicant);
    if (invitee === null) return createUser();
    return this.database.transaction().execute(async (transaction) => {
      const user = await createUser(transaction);
      const isUserCreated = user !== undefined;
      await this.admissionEvent.runHandlers(transaction, { ...invitee, isUserCreated });
      return user;
    });
  }

  /** Returns null if `email` needs no invitation. Throws if it needs one and has none. */
  private async checkPolicy({ email, invitationToken }: Applicant) {
    const refusal = await this.findRefusal(email);
    if (refusal === null) return null;
    if (invitationToken === undefined) throw new ServiceError('signup_not_allowed', refusal);
    return { email, invitationToken };
  }

  private async findRefusal(email: string): Promise<string | null> {
    if ((await this.getPolicy()) === 'invitedOnly') {
      return 'Sign-up is closed: signupPolicy=invitedOnly';
    }
    const domain = email.slice(email.lastIndexOf('@'));
    const isUnlisted = this.signupAllowlist?.every((entry) => entry !== email && entry !== domain);
    return isUnlisted ? `Not in SIGNUP_ALLOWLIST: email=${email}` : null;
  }
}
