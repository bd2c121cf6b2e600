import { createHmac, randomInt } from 'node:crypto';
import { CODE_LIFETIME_MS, VERIFICATION_CODE_LENGTH } from '@sdc/contracts';
import { DAY_MS, HOUR_MS, type Clock } from '../../../platform/clock';
import { deriveKey } from '../../../platform/config/config';
import { ServiceError } from '../../../platform/errors';
import { createRateLimitError } from '../../../platform/rate-limiter';
import type { CodeScope, VerificationCodeRepository } from './verification-codes.repository';

const MAX_ATTEMPT_COUNT = 5;
/** Counted in the database, so that a restart does not grant further guesses. */
const ISSUANCE_LIMITS = [
  { name: 'codes-per-day', limit: 10, windowMs: DAY_MS },
  { name: 'codes-per-hour', limit: 5, windowMs: HOUR_MS },
];

/** A code is valid only together with all of these values. */
interface CodeBinding extends CodeScope {
  password?: string;
}

function checkIssuanceLimits(creationTimes: Date[], nowMs: number): void {
  for (const rateLimit of ISSUANCE_LIMITS) {
    const oldestCountedTime = creationTimes[rateLimit.limit - 1];
    if (oldestCountedTime === undefined) continue;
    const retryAfterMs = oldestCountedTime.getTime() + rateLimit.windowMs - nowMs;
    if (retryAfterMs > 0) throw createRateLimitError(rateLimit, retryAfterMs);
  }
}

export class VerificationCodeService {
  private readonly key: Uint8Array;

  constructor(
    private readonly codeRepository: VerificationCodeRepository,
    private readonly clock: Clock,
    appSecret: string,
  ) {
    this.key = deriveKey(appSecret, 'verification-code');
  }

  async issueCode(binding: CodeBinding, deliverCode: (code: string) => Promise<void>) {
    const { email, purpose } = binding;
    const code = Array.from({ length: VERIFICATION_CODE_LENGTH }, () => randomInt(10)).join('');
    const nowMs = this.clock.getTimeMs();
    const { id } = await this.codeRepository.insertCode(
      { email, purpose },
      { codeHash: this.hashCode(binding, code), createdAt: new Date(nowMs) },
      (creationTimes) => checkIssuanceLimits(creationTimes, nowMs),
    );
    try {
      await deliverCode(code);
    } catch (error) {
      // An undelivered code counts towards the limits only if somebody has tried to guess it.
      await this.codeRepository.deleteUnattemptedCode(id);
      throw error;
    }
  }

  async consumeCode(binding: CodeBinding, code: string): Promise<void> {
    const { email, purpose } = binding;
    const isValid = await this.codeRepository.consumeCode(
      { email, purpose },
      {
        codeHash: this.hashCode(binding, code),
        cutoffTime: new Date(this.clock.getTimeMs() - CODE_LIFETIME_MS),
        maxAttemptCount: MAX_ATTEMPT_COUNT,
      },
    );
    if (!isValid) throw createInvalidCodeError();
  }

  deleteExpiredCodes(now: Date): Promise<void> {
    // A code from a clock that was ahead would stay valid, and block new ones, until that time.
    const maxTime = new Date(this.clock.getTimeMs() + HOUR_MS);
    return this.codeRepository.deleteCodesOutside(new Date(now.getTime() - DAY_MS), maxTime);
  }

  private hashCode({ email, purpose, password }: CodeBinding, code: string): Buffer {
    const message = JSON.stringify([purpose, email, password, code]);
    return createHmac('sha256', this.key).update(message).digest();
  }
}

export function createInvalidCodeError(): ServiceError {
  return new ServiceError(
    'invalid_code',
    `code is wrong, expired, used or past its attempt limit: maxAttemptCount=${MAX_ATTEMPT_COUNT}`,
  );
}
