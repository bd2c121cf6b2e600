import { z } from 'zod';
import { timestampSchema } from './fields';

const taskFailureSchema = z.object({
  /** The technical cause, as the CA or `pg_dump` gave it. */
  cause: z.string(),
  /** What the operator should do, as a sentence. */
  remedy: z.string(),
  failedAt: timestampSchema,
  retryAt: timestampSchema,
});
/** The last attempt of a certificate order or a backup, unless it succeeded. */
export type TaskFailure = z.infer<typeof taskFailureSchema>;

export const acmeStatusSchema = z.object({
  hosts: z.array(z.string()),
  /** Null until the CA has issued one for these hosts. */
  certificate: z
    .object({ issuer: z.string(), expiresAt: timestampSchema, renewsAt: timestampSchema })
    .nullable(),
  failure: taskFailureSchema.nullable(),
});
export type AcmeStatus = z.infer<typeof acmeStatusSchema>;

export const backupStatusSchema = z.object({
  /** Null if BACKUP_DIRECTORY is unset. */
  directory: z.string().nullable(),
  isPgDumpInstalled: z.boolean(),
  /** Newest first. `size` is in bytes. */
  backups: z.array(
    z.object({ fileName: z.string(), size: z.number(), createdAt: timestampSchema }),
  ),
  failure: taskFailureSchema.nullable(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;
