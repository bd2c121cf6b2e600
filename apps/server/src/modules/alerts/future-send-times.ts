import { HOUR_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';

/** An alert sent while the clock was ahead would hold back the next one until that time. */
export async function clearFutureSendTimes(database: Database, currentTime: Date): Promise<void> {
  const maxTime = new Date(currentTime.getTime() + HOUR_MS);
  for (const table of ['offlineAlerts', 'alertSummaries'] as const) {
    await database
      .updateTable(table)
      .set({ lastSentAt: null })
      .where('lastSentAt', '>', maxTime)
      .execute();
  }
}
