interface Timer {
  dueTime: number;
  callback: () => void;
}

export type TimerCanceller = () => void;

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The clock of one board. It follows `getSystemTime`, and `advanceTime` moves it ahead. */
export class BoardClock {
  /** False simulates a network that blocks NTP, in which no schedule starts. */
  isSynchronized = true;
  private readonly timers = new Set<Timer>();
  private offsetMs = 0;
  private systemTimer?: NodeJS.Timeout;

  constructor(private readonly getSystemTime: () => number = Date.now) {}

  getTime(): number {
    return this.getSystemTime() + this.offsetMs;
  }

  getEpochSeconds(): number {
    return Math.floor(this.getTime() / 1000);
  }

  setTimer(delayMs: number, callback: () => void): TimerCanceller {
    const timer = { dueTime: this.getTime() + delayMs, callback };
    this.timers.add(timer);
    this.resetSystemTimer();
    return () => {
      this.timers.delete(timer);
      this.resetSystemTimer();
    };
  }

  /** Never settles after `clearTimers`, as a board without power never responds. */
  async waitForDelay(delayMs: number): Promise<void> {
    if (delayMs > 0) await new Promise<void>((resolve) => this.setTimer(delayMs, resolve));
  }

  /** Runs every timer that is due within `durationMs`, each at its own time. */
  advanceTime(durationMs: number): void {
    const endTime = this.getTime() + durationMs;
    let timer = this.findNextTimer();
    while (timer && timer.dueTime <= endTime) {
      this.skipToTime(timer.dueTime);
      this.timers.delete(timer);
      timer.callback();
      timer = this.findNextTimer();
    }
    this.skipToTime(endTime);
    this.resetSystemTimer();
  }

  clearTimers(): void {
    this.timers.clear();
    this.resetSystemTimer();
  }

  private skipToTime(time: number): void {
    this.offsetMs += Math.max(0, time - this.getTime());
  }

  private findNextTimer(): Timer | undefined {
    return [...this.timers].sort((first, second) => first.dueTime - second.dueTime)[0];
  }

  private resetSystemTimer(): void {
    clearTimeout(this.systemTimer);
    const timer = this.findNextTimer();
    if (!timer) return;
    const delayMs = Math.min(Math.max(timer.dueTime - this.getTime(), 0), MAX_TIMEOUT_MS);
    this.systemTimer = setTimeout(() => this.advanceTime(0), delayMs);
  }
}
