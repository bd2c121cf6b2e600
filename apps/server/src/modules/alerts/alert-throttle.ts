import { LRUCache } from 'lru-cache';
import type { Clock } from '../../infrastructure/clock';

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

/** Limits alerts per node in memory, so that a flooding node causes no database work. */
export class AlertThrottle {
  private readonly alertsByNodeId = new LRUCache<string, SentAlert[]>({
    max: MAX_TRACKED_NODE_COUNT,
  });
  private readonly lastTextsByNodeId = new LRUCache<string, string>({
    max: MAX_TRACKED_NODE_COUNT,
  });

  constructor(
    private readonly limits: AlertLimits,
    private readonly clock: Clock,
  ) {}

  /**
   * Calls `sendAlert` unless a limit applies. The alert counts only if it resolves to true. It is a
   * duplicate only directly after the same text: the last of "on", "off", "on" is new information.
   */
  async throttleAlert(
    nodeId: string,
    text: string,
    sendAlert: () => Promise<boolean>,
  ): Promise<'passed' | 'duplicate' | 'overLimit'> {
    const timeMs = this.clock.getTimeMs();
    const { windowMs, maxAlertCount, repeatIntervalMs } = this.limits;
    const recentAlerts = this.listAlerts(nodeId).filter(
      (alert) => timeMs - alert.timeMs < windowMs,
    );
    const isRepetition = recentAlerts.some(
      (alert) => alert.text === text && timeMs - alert.timeMs < repeatIntervalMs,
    );
    if (isRepetition && this.lastTextsByNodeId.get(nodeId) === text) return 'duplicate';
    this.lastTextsByNodeId.set(nodeId, text);
    if (isRepetition || recentAlerts.length >= maxAlertCount) return 'overLimit';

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
    return 'passed';
  }

  resetLimits(nodeId: string): void {
    this.alertsByNodeId.delete(nodeId);
  }

  private listAlerts(nodeId: string): SentAlert[] {
    return this.alertsByNodeId.get(nodeId) ?? [];
  }
}
