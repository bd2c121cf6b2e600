import type { Invitation } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { AccountsModule, Admission } from '../../accounts';
import { InvitationRepository, type StoredInvitation } from './invitations.repository';

type InvitedAccountDependencies = Pick<Platform, 'clock' | 'config' | 'database'> &
  Pick<AccountsModule, 'adminActionLog' | 'signupPolicyService' | 'userService'>;

/** The role counts at the time of use, so the links of a former administrator admit nobody. */
function canAdmitUser({ isInviterAdmin, hasAdmittedUser }: StoredInvitation): boolean {
  return isInviterAdmin && !hasAdmittedUser;
}

function createAdmissionError({ id }: StoredInvitation): ServiceError {
  return new ServiceError('signup_not_allowed', `Invitation does not admit this account: id=${id}`);
}

/** Lets an administrator's invitation admit one account where sign-up is closed. */
export class InvitedAccountService {
  constructor(private readonly dependencies: InvitedAccountDependencies) {}

  async createSignupMethodGetter() {
    const { config, signupPolicyService } = this.dependencies;
    const isSignupOpen = (await signupPolicyService.getPolicy()) === 'open';
    return (invitation: StoredInvitation): Invitation['signupMethod'] => {
      if (config.mail === null) {
        return canAdmitUser(invitation) && invitation.email !== null ? 'password' : 'none';
      }
      if (canAdmitUser(invitation)) return 'code';
      if (!isSignupOpen) return 'none';
      return config.signupAllowlist === null ? 'code' : 'allowlist';
    };
  }

  /** Throws unless the invitation admits `email`. */
  async checkAdmission(database: Database, admission: Admission): Promise<void> {
    const { adminActionLog, clock } = this.dependencies;
    const { invitationToken, email, isUserCreated } = admission;
    const repository = new InvitationRepository(database);
    const invitation = await repository.requireOpenInvitation(invitationToken, clock.getDate(), {
      isLocking: isUserCreated,
    });
    if (!canAdmitUser(invitation) || (invitation.email ?? email) !== email) {
      throw createAdmissionError(invitation);
    }
    if (!isUserCreated) return;
    await repository.recordAdmission(invitation.id, email);
    const adminUserId = invitation.inviterId;
    await adminActionLog.recordAction(
      { adminUserId, type: 'user.created', target: email },
      database,
    );
  }

  /** Without SMTP no code can verify an address, so the administrator's input does. */
  async createAccount({ token, password }: { token: string; password: string }): Promise<void> {
    const { clock, database, userService } = this.dependencies;
    const repository = new InvitationRepository(database);
    const invitation = await repository.requireOpenInvitation(token, clock.getDate());
    const getSignupMethod = await this.createSignupMethodGetter();
    const { email } = invitation;
    if (email === null || getSignupMethod(invitation) !== 'password') {
      throw createAdmissionError(invitation);
    }
    await database.transaction().execute(async (transaction) => {
      if ((await userService.createUser(email, password, transaction)) === undefined) {
        throw new ServiceError('user_exists', `Address is already registered: email=${email}`);
      }
      await this.checkAdmission(transaction, {
        invitationToken: token,
        email,
        isUserCreated: true,
      });
    });
  }
}
