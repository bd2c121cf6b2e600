import type { BoardClock } from '../board/board-clock';

const INITIAL_TOKEN_COUNT = 100;
const MAX_TOKEN_COUNT = 1024;
const REFILL_INTERVAL_MS = 5000;

/** The firmware's token bucket. A message without a token is lost. */
export class PublishBudget {
  private tokenCount = INITIAL_TOKEN_COUNT;
  private lastRefillTime: number;

  constructor(private readonly clock: BoardClock) {
    this.lastRefillTime = clock.getTime();
  }

  takeToken(): boolean {
    const refillCount = Math.floor(
      (this.clock.getTime() - this.lastRefillTime) / REFILL_INTERVAL_MS,
    );
    this.lastRefillTime += refillCount * REFILL_INTERVAL_MS;
    this.tokenCount = Math.min(this.tokenCount + refillCount, MAX_TOKEN_COUNT);
    if (this.tokenCount <= 0) return false;
    this.tokenCount -= 1;
    return true;
  }
}
