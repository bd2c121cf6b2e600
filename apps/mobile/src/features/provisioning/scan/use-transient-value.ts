import { useEffect, useState } from 'react';

const DISPLAY_DURATION_MS = 4000;

/** State that returns to null shortly after it was last set. */
export function useTransientValue<Value>(): [Value | null, (value: Value) => void] {
  const [entry, setEntry] = useState<{ value: Value } | null>(null);

  useEffect(() => {
    if (entry === null) return undefined;
    const timer = setTimeout(() => setEntry(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [entry]);

  return [entry?.value ?? null, (value) => setEntry({ value })];
}
