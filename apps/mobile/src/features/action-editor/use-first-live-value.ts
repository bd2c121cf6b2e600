import { useState } from 'react';
import { useNodeStore } from '../../services';

/**
 * Returns the first `value` that came from the server. A form must not start from the cache, and
 * must outlive the removal of its entry.
 */
export function useFirstLiveValue<Value>(value: Value | undefined): Value | undefined {
  const isLive = useNodeStore(({ dataStatus }) => dataStatus === 'live');
  const [firstValue, setFirstValue] = useState<Value>();
  const currentValue = firstValue ?? (isLive ? value : undefined);
  if (currentValue !== firstValue) setFirstValue(currentValue);
  return currentValue;
}
