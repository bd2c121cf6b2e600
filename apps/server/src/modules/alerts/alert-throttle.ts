import { LRUCache } from 'lru-cache';
import type { Clock } from '../../platform/clock';

const MAX_TRACKED_NODE_COUNT = 10_000;

interface AlertLimits {
  windowMs: number;
  /** Alerts that pass within `windowMs`. */
  maxAlertCount: number;
  /** Time within which an identical text does not pass again. */
  repeatIntervalMs: number;
}

interface SentAlert {
  text: string;
  timeMs: number;
}

interface AlertHandlers {
  /** The alert counts against the limits only if this resolves to true. */
  sendAlert: () => Promise<boolean>;
  /** Without it, an alert past a limit is dropped. */
  deferAlert?: () => Promise<void>;
}

/** Limits alerts per node, in memory. */
export class AlertThrottle {
  private readonly alertsByNodeId = new LRUCache<string, SentAlert[]>({
    max: MAX_TRACKED_NODE_COUNT,
  });

  constructor(
    private readonly limits: AlertLimits,
    private readonly clock: Clock,
  ) {}

  /** Calls one of the handlers. The bridge has already removed retransmissions. */
  async throttleAlert(
    nodeId: string,
    text: string,
    { sendAlert, deferAlert }: AlertHandlers,
  ): Promise<void> {
    const timeMs = this.clock.getTimeMs();
    const { windowMs, maxAlertCount, repeatIntervalMs } = this.limits;
    const recentAlerts = this.listAlerts(nodeId).filter(
      (alert) => timeMs - alert.timeMs < windowMs,
    );
    const isRepetition = recentAlerts.some(
      (alert) => alert.text === text && timeMs - alert.timeMs < repeatIntervalMs,
    );
    if (isRepetition || recentAlerts.length >= maxAlertCount) {
      await deferAlert?.();
      return;
    }

    const newAlert = { text, timeMs };
    this.alertsByNodeId.set(nodeId, [...recentAlerts, newAlert]);
    let isSent = false;
    try {
      isSent = await sendAlert();
    } finally {
      if (!isSent) {
        const sentAlerts = this.listAlerts(nodeId).filter((alert) => alert !== newAlert);
        this.alertsByNodeId.set(nodeId, sentAlerts);
      }
    }
  }

  resetLimits(nodeId: string): void {
    this.alertsByNodeId.delete(nodeId);
  }

  private listAlerts(nodeId: string): SentAlert[] {
    return this.alertsByNodeId.get(nodeId) ?? [];
  }
}
