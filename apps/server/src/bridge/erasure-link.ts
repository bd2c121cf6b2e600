import type { WriteRequest } from '@sdc/contracts';
import { eraseReportedValue, type Erasure, type Report } from '../modules/state';

interface ErasureLinkOptions {
  sendWrites: (writes: WriteRequest[], onDelivered: () => void) => void;
  onDelivered: (erasureId: number) => void;
}

/** Sends a node's pending erasures once per connection, and keeps their data out of its reports. */
export class ErasureLink {
  private readonly erasures: (Erasure & { isSent: boolean })[] = [];
  private isSubscribed = false;
  /** Only a boot report can show that a factory reset has made a write unnecessary. */
  private isAwaitingBootReport = true;

  constructor(private readonly options: ErasureLinkOptions) {}

  addErasures(erasures: Erasure[]): void {
    for (const erasure of erasures) {
      if (this.erasures.some(({ id }) => id === erasure.id)) continue;
      this.erasures.push({ ...erasure, isSent: false });
    }
    this.sendErasures();
  }

  /** Call it after the SUBACK of the write topic. */
  handleSubscription(): void {
    this.isSubscribed = true;
    this.sendErasures();
  }

  stopAwaitingBootReport(): void {
    this.isAwaitingBootReport = false;
    this.sendErasures();
  }

  /** Changes `values` in place. */
  filterReport({ values, isBootReport }: Report): void {
    for (const erasure of this.erasures) {
      erasure.writes = erasure.writes.filter((write) => eraseReportedValue(values, write));
    }
    if (isBootReport) this.stopAwaitingBootReport();
  }

  /** An erasure without writes is sent too: its message equals a probe. */
  private sendErasures(): void {
    if (!this.isSubscribed || this.isAwaitingBootReport) return;
    for (const erasure of this.erasures.filter(({ isSent }) => !isSent)) {
      erasure.isSent = true;
      this.options.sendWrites(erasure.writes, () => this.options.onDelivered(erasure.id));
    }
  }
}
