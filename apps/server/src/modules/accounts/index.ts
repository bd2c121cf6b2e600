import { MailService } from '../../platform/mail/mail.service';
import type { Platform } from '../../platform/platform';
import { registerAccountRoutes } from './account.routes';
import { AccountService } from './account.service';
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
import { UserRepository } from './users/users.repository';
import { UserService } from './users/users.service';

export { credentialRevocationChannel, getCredentialId } from './credentials';
export type { Authenticator, SessionService, UserService };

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
  const userRepository = new UserRepository(database);
  const userService = new UserService(
    userRepository,
    sessionService,
    apiTokenService,
    clock,
    createRateLimiter,
  );
  const codeRepository = new VerificationCodeRepository(database);
  const codeService = new VerificationCodeService(codeRepository, clock, appSecret);
  const mailService = new MailService(config.mail, logger);
  const authService = new AuthService(
    userService,
    sessionService,
    codeService,
    mailService,
    signupAllowlist,
  );

  lifecycle.addRoutes(async (app) => {
    const authOptions = { authService, sessionService, createRateLimiter, publicUrl };
    await app.register(registerAuthRoutes, authOptions);
    registerAccountRoutes(app, new AccountService(userService, sessionService), sessionService);
    registerApiTokenRoutes(app, apiTokenService);
  });
  lifecycle.addRetentionTask('codes', (time) => codeService.deleteExpiredCodes(time));
  lifecycle.addRetentionTask('sessions', () => sessionService.deleteExpiredSessions());
  lifecycle.addComponent({ stop: () => mailService.flushDeliveries() });
  return { apiTokenService, authenticator, userService, sessionService };
}
