import { MailService } from '../../platform/mail/mail.service';
import type { Platform } from '../../platform/platform';
import { registerAccountRoutes } from './account.routes';
import { AccountService } from './account.service';
import { AdminActionLog } from './administration/admin-action-log';
import { hasAdminRole } from './administration/admin-roles';
import { SignupPolicyService } from './administration/signup-policy.service';
import { registerApiTokenRoutes } from './api-tokens/api-tokens.routes';
import { ApiTokenService } from './api-tokens/api-tokens.service';
import { registerAuthRoutes } from './auth/auth.routes';
import { AuthService } from './auth/auth.service';
import { VerificationCodeRepository } from './auth/verification-codes.repository';
import { VerificationCodeService } from './auth/verification-codes.service';
import { Authenticator } from './authenticator';
import { AccessTokenCodec } from './sessions/access-tokens';
import { SessionRepository } from './sessions/sessions.repository';
import { SessionService } from './sessions/sessions.service';
import { UserService } from './users/users.service';

export type { NewAdminAction } from './administration/admin-action-log';
export { listAdminIds, lockAdminIds } from './administration/admin-roles';
export type { Admission } from './administration/signup-policy.service';
export { credentialRevocationChannel, getCredentialId } from './credentials';
export type { AdminActionLog, Authenticator, SessionService, SignupPolicyService, UserService };

export type AccountsModule = ReturnType<typeof createAccountsModule>;

/** Users, sign-in, sessions and API tokens. */
export function createAccountsModule(platform: Platform) {
  const { clock, clockGuard, config, createRateLimiter, database, eventBus, lifecycle, logger } =
    platform;
  const { appSecret, publicUrl, signupAllowlist } = config;
  const sessionService = new SessionService(
    new SessionRepository(database),
    new AccessTokenCodec(appSecret, clock),
    eventBus,
    clockGuard,
  );
  const apiTokenService = new ApiTokenService({ clock, config, database, eventBus });
  const authenticator = new Authenticator({ apiTokenService, clock, eventBus, sessionService });
  const userService = new UserService(
    database,
    sessionService,
    apiTokenService,
    clock,
    createRateLimiter,
  );
  const codeRepository = new VerificationCodeRepository(database);
  const codeService = new VerificationCodeService(codeRepository, clock, appSecret);
  const mailService = new MailService(config.mail, logger);
  const adminActionLog = new AdminActionLog(database, clock);
  const signupPolicyService = new SignupPolicyService(database, adminActionLog, signupAllowlist);
  const authService = new AuthService(
    userService,
    sessionService,
    codeService,
    mailService,
    signupPolicyService,
  );

  lifecycle.addRoutes(async (app) => {
    app.decorate('hasAdminRole', (userId: string) => hasAdminRole(database, userId));
    const authOptions = { authService, sessionService, createRateLimiter, publicUrl };
    await app.register(registerAuthRoutes, authOptions);
    registerAccountRoutes(app, new AccountService(userService, sessionService), sessionService);
    registerApiTokenRoutes(app, apiTokenService);
  });
  lifecycle.addRetentionTask('codes', (time) => codeService.deleteExpiredCodes(time));
  lifecycle.addRetentionTask('sessions', () => sessionService.deleteExpiredSessions());
  lifecycle.addComponent({ stop: () => mailService.flushDeliveries() });
  return {
    adminActionLog,
    mailService,
    signupPolicyService,
    apiTokenService,
    authenticator,
    userService,
    sessionService,
  };
}
