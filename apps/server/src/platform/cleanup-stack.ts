type Cleanup = () => unknown;

/** Releases resources in reverse order of acquisition, like Node 24's AsyncDisposableStack. */
export class CleanupStack {
  private readonly cleanups: Cleanup[] = [];

  addCleanup(cleanup: Cleanup): void {
    this.cleanups.push(cleanup);
  }

  /** Runs each cleanup once, also if an earlier one throws. */
  async runCleanups(): Promise<void> {
    const cleanup = this.cleanups.pop();
    if (cleanup === undefined) return;
    try {
      await cleanup();
    } finally {
      await this.runCleanups();
    }
  }
}
