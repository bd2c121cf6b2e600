import {
  ProvisioningError,
  toProvisioningError,
  type ProvisioningErrorCode,
} from '@sdc/provisioning/provisioning-error';
import { TIMEOUTS_MS } from '@sdc/provisioning/timing';

export interface CallOptions {
  timeoutMs?: number;
  /** For a rejection that is not a `ProvisioningError`. Default: `connection_lost`. */
  errorCode?: ProvisioningErrorCode;
  /** Default: `errorCode`. */
  timeoutErrorCode?: ProvisioningErrorCode;
}

/**
 * One search or connection. Platform calls can stay pending forever or settle late, so each has a
 * timeout, and none starts or delivers a result after `close`.
 */
export class RadioOperation {
  isClosed = false;
  private hasStartedCall = false;
  private readonly closeListeners = new Set<() => void>();

  constructor(private readonly releaseRadio: () => void) {}

  /** A failure closes the operation, since the state of the link is then unknown. */
  async runCall<Result>(
    callName: string,
    startCall: () => Promise<Result>,
    options: CallOptions = {},
  ): Promise<Result> {
    const { timeoutMs = TIMEOUTS_MS.deviceRequest, errorCode = 'connection_lost' } = options;
    let removeListeners: (() => void) | undefined;
    try {
      return await new Promise<Result>((resolve, reject) => {
        const rejectAsClosed = () =>
          reject(new ProvisioningError('connection_lost', `Closed: callName=${callName}`));
        if (this.isClosed) {
          rejectAsClosed();
          return;
        }
        const timer = setTimeout(() => {
          const message = `Call timed out: callName=${callName}, timeoutMs=${timeoutMs}`;
          reject(new ProvisioningError(options.timeoutErrorCode ?? errorCode, message));
        }, timeoutMs);
        this.closeListeners.add(rejectAsClosed);
        removeListeners = () => {
          clearTimeout(timer);
          this.closeListeners.delete(rejectAsClosed);
        };
        this.hasStartedCall = true;
        startCall().then(resolve, reject);
      });
    } catch (error) {
      this.close();
      throw toProvisioningError(error, errorCode);
    } finally {
      removeListeners?.();
    }
  }

  /** Closes the operation if `runTask` rejects, or if `signal` aborts before it resolves. */
  async runAbortableTask<Result>(signal: AbortSignal, runTask: () => Promise<Result>) {
    const handleAbort = () => this.close();
    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) this.close();
    try {
      return await runTask();
    } catch (error) {
      this.close();
      throw error;
    } finally {
      signal.removeEventListener('abort', handleAbort);
    }
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.closeListeners.forEach((listener) => listener());
    // Stopping a scan before any has started crashes the iOS library.
    if (this.hasStartedCall) this.releaseRadio();
  }
}

/**
 * Allows one operation at a time. Platforms key a link by device, so an earlier attempt that
 * released its link late would disconnect its successor.
 */
export class ExclusiveRadio {
  private currentOperation: RadioOperation | undefined;

  get isIdle(): boolean {
    return this.currentOperation?.isClosed ?? true;
  }

  startOperation(releaseRadio: () => void): RadioOperation {
    this.currentOperation?.close();
    this.currentOperation = new RadioOperation(releaseRadio);
    return this.currentOperation;
  }
}
