export interface OperationTables {
  /** Holds a task from the start of an attempt until one succeeds. */
  maintenanceTasks: {
    name: string;
    /** Identifies the settings of the attempts. Other settings start without a backoff. */
    settingsHash: string;
    /** The server process that is running the attempt. */
    processId: number | null;
    attemptCount: number;
    attemptedAt: Date;
    /** The wait that the other side demanded with `Retry-After`. */
    minRetryDelayMs: number;
    cause: string | null;
    remedy: string | null;
    notifiedAt: Date | null;
  };
  acmeSecrets: { name: string; encryptedValue: string };
}
