import type { SignInResponse } from '@sdc/contracts';
import { ServiceError } from '../../../platform/errors';
import type { MailService } from '../../../platform/mail/mail.service';
import type { Applicant, SignupPolicyService } from '../administration/signup-policy.service';
import type { SessionService } from '../sessions/sessions.service';
import { formatUser, type UserCredentials, type UserService } from '../users/users.service';
import { buildPasswordResetMail, buildSignUpMail, EXISTING_ACCOUNT_MAIL } from './auth-mails';
import { createInvalidCodeError, type VerificationCodeService } from './verification-codes.service';

interface Credentials {
  email: string;
  password: string;
}

interface SessionRequest extends Credentials {
  clientName?: string;
}

export type NewSession = Required<SignInResponse>;

/** No result of this service tells an anonymous caller whether an address is registered. */
export class AuthService {
  constructor(
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
    private readonly codeService: VerificationCodeService,
    private readonly mailService: MailService,
    private readonly signupPolicyService: SignupPolicyService,
  ) {}

  /** Stores only a code, so that a sign-up with somebody else's address cannot block it. */
  async signUp(request: Credentials & Applicant): Promise<void> {
    const { email, password } = request;
    await this.signupPolicyService.requireAllowedApplicant(request);
    await this.codeService.issueCode({ purpose: 'signUp', email, password }, async (code) => {
      const user = await this.userService.findUserByEmail(email);
      await this.mailService.sendMail(email, user ? EXISTING_ACCOUNT_MAIL : buildSignUpMail(code));
    });
  }

  async verifySignUp(request: SessionRequest & Applicant & { code: string }): Promise<NewSession> {
    const { email, password, code, clientName } = request;
    await this.codeService.consumeCode({ purpose: 'signUp', email, password }, code);
    const user = await this.signupPolicyService.admitApplicant(request, (transaction) =>
      this.userService.createUser(email, password, transaction),
    );
    if (user === undefined) throw createInvalidCodeError();
    return this.startSession(user, clientName);
  }

  async signIn(request: SessionRequest & { ipAddress: string }): Promise<NewSession> {
    const user = await this.userService.verifyCredentials(request);
    if (user === undefined) {
      throw new ServiceError('invalid_credentials', 'email and password match no account');
    }
    if (user.isDisabled) {
      throw new ServiceError('account_disabled', `User is disabled: userId=${user.id}`);
    }
    return this.startSession(user, request.clientName);
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.codeService.issueCode({ purpose: 'passwordReset', email }, async (code) => {
      // The response depends only on this check. The result or duration of the delivery itself
      // would reveal that the address is registered.
      await this.mailService.verifyConnection();
      const user = await this.userService.findUserByEmail(email);
      if (user) this.mailService.enqueueMail(email, buildPasswordResetMail(code));
    });
  }

  async confirmPasswordReset(request: Credentials & { code: string; ipAddress: string }) {
    const { email, password, code } = request;
    await this.codeService.consumeCode({ purpose: 'passwordReset', email }, code);
    const user = await this.userService.findUserByEmail(email);
    if (user === undefined) throw createInvalidCodeError();
    await this.userService.resetPassword(user.id, password);
    await this.userService.resetFailureCount(request);
  }

  private async startSession(user: UserCredentials, clientName?: string): Promise<NewSession> {
    const tokens = await this.sessionService.createSession(user, clientName ?? null);
    return { ...tokens, user: formatUser(user, null) };
  }
}
