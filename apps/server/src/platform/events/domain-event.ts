/**
 * Informs later modules of this process. The publisher awaits the handlers and fails with them, so
 * a handler that receives its transaction commits with the change.
 */
export class DomainEvent<Arguments extends unknown[]> {
  private readonly handlers: ((...eventArguments: Arguments) => Promise<void>)[] = [];

  /** Later modules run first, so they can still read what an earlier module's handler deletes. */
  addHandler(handler: (...eventArguments: Arguments) => Promise<void>): void {
    this.handlers.unshift(handler);
  }

  async runHandlers(...eventArguments: Arguments): Promise<void> {
    for (const handler of this.handlers) await handler(...eventArguments);
  }
}
