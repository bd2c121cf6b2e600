import type { Database } from '../../../platform/database/database';
import type { CodePurpose } from '../../../platform/database/tables/account-tables';
import { acquireAdvisoryLock } from '../../../platform/database/transaction';

export interface CodeScope {
  email: string;
  purpose: CodePurpose;
}

interface CodeAttempt {
  codeHash: Buffer;
  /** Codes created at or before this time have expired. */
  cutoffTime: Date;
  maxAttemptCount: number;
}

export class VerificationCodeRepository {
  constructor(private readonly database: Database) {}

  /** `checkLimits` gets the creation times of the scope's codes, newest first, and may throw. */
  insertCode(
    scope: CodeScope,
    code: { codeHash: Buffer; createdAt: Date },
    checkLimits: (creationTimes: Date[]) => void,
  ): Promise<{ id: number }> {
    return this.runExclusively(scope, async (transaction) => {
      const previousCodes = await transaction
        .selectFrom('verificationCodes')
        .select('createdAt')
        .where((builder) => builder.and(scope))
        .orderBy('createdAt', 'desc')
        .execute();
      checkLimits(previousCodes.map(({ createdAt }) => createdAt));
      return transaction
        .insertInto('verificationCodes')
        .values({ ...scope, ...code })
        .returning('id')
        .executeTakeFirstOrThrow();
    });
  }

  /** Counts the attempt against every valid code of the scope. A match invalidates all of them. */
  consumeCode(scope: CodeScope, attempt: CodeAttempt): Promise<boolean> {
    return this.runExclusively(scope, async (transaction) => {
      const scopeCodes = transaction
        .updateTable('verificationCodes')
        .where((builder) => builder.and(scope));
      const validCodes = await scopeCodes
        .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
        .where('createdAt', '>', attempt.cutoffTime)
        .where('attemptCount', '<', attempt.maxAttemptCount)
        .returning('codeHash')
        .execute();
      const isMatch = validCodes.some(({ codeHash }) => codeHash?.equals(attempt.codeHash));
      if (isMatch) await scopeCodes.set({ codeHash: null }).execute();
      return isMatch;
    });
  }

  async deleteUnattemptedCode(id: number): Promise<void> {
    await this.database
      .deleteFrom('verificationCodes')
      .where('id', '=', id)
      .where('attemptCount', '=', 0)
      .execute();
  }

  async deleteCodesOutside(cutoffTime: Date, maxTime: Date): Promise<void> {
    await this.database
      .deleteFrom('verificationCodes')
      .where((builder) => builder('createdAt', '<=', cutoffTime).or('createdAt', '>', maxTime))
      .execute();
  }

  private runExclusively<Result>(
    { email, purpose }: CodeScope,
    operation: (transaction: Database) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction().execute(async (transaction) => {
      await acquireAdvisoryLock(transaction, `${purpose}:${email}`);
      return operation(transaction);
    });
  }
}
