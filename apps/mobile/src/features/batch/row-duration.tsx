import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { formatDuration, Text } from '../../ui';

interface RowDurationProps {
  startedAtMs: number;
  /** While null, the elapsed time counts up. */
  durationMs: number | null;
}

export function RowDuration({ startedAtMs, durationMs }: RowDurationProps) {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = durationMs === null;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [isRunning]);

  const elapsedMs = durationMs ?? Math.max(0, nowMs - startedAtMs);
  return (
    <Text variant="labelMedium" color="onSurfaceVariant">
      {formatDuration(Math.round(elapsedMs / millisecondsInSecond))}
    </Text>
  );
}
