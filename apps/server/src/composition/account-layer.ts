import type { Infrastructure } from '../infrastructure/infrastructure';
import { registerAccountRoutes } from '../modules/account/account.routes';
import { AccountService } from '../modules/account/account.service';
import { registerAuthRoutes } from '../modules/auth/auth.routes';
import { AuthService } from '../modules/auth/auth.service';
import { VerificationCodeRepository } from '../modules/auth/verification-codes.repository';
import { VerificationCodeService } from '../modules/auth/verification-codes.service';
import { MailService } from '../modules/mail/mail.service';
import { AccessTokenCodec } from '../modules/sessions/access-tokens';
import { SessionRepository } from '../modules/sessions/sessions.repository';
import { SessionService } from '../modules/sessions/sessions.service';
import { UserRepository } from '../modules/users/users.repository';
import { UserService } from '../modules/users/users.service';
import type { Layer } from './layer';

export interface AccountLayer extends Layer {
  userService: UserService;
  sessionService: SessionService;
}

export function createAccountLayer(infrastructure: Infrastructure): AccountLayer {
  const { config, logger, clock, database, eventBus, createRateLimiter } = infrastructure;
  const { appSecret, publicUrl, signupAllowlist } = config;
  const sessionService = new SessionService(
    new SessionRepository(database),
    new AccessTokenCodec(appSecret, clock),
    eventBus,
    clock,
  );
  const userRepository = new UserRepository(database);
  const userService = new UserService(userRepository, sessionService, clock, createRateLimiter);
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

  return {
    userService,
    sessionService,
    async registerRoutes(app) {
      const authOptions = { authService, sessionService, createRateLimiter, publicUrl };
      await app.register(registerAuthRoutes, authOptions);
      registerAccountRoutes(app, new AccountService(userService, sessionService), sessionService);
    },
    retentionTasks: [
      { name: 'codes', deleteExpiredRows: (now) => codeService.deleteExpiredCodes(now) },
      { name: 'sessions', deleteExpiredRows: () => sessionService.deleteExpiredSessions() },
    ],
    stop: () => mailService.flushDeliveries(),
  };
}
