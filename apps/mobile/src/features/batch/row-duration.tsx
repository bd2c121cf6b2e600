import { useEffect, useState } from 'react';
import { formatDuration, Text } from '../../ui';

const SECOND_MS = 1000;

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
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  const elapsedMs = durationMs ?? Math.max(0, nowMs - startedAtMs);
  return (
    <Text variant="labelMedium" color="onSurfaceVariant">
      {formatDuration(Math.round(elapsedMs / SECOND_MS))}
    </Text>
  );
}
