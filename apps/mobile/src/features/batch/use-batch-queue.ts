import { BatchQueue, type BatchSettings, type TransportType } from '@sdc/provisioning';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useServices } from '../../services';
import { requestAccessOnce, useProvisioningDependencies } from '../provisioning';

export type AddTarget = BatchQueue['addTarget'];

/** Runs a queue while the component is mounted. */
export function useBatchQueue(settings: BatchSettings) {
  const { transportPermissions } = useServices();
  const dependencies = useProvisioningDependencies();
  const [queue] = useState(() => new BatchQueue(dependencies, settings));
  const snapshot = useSyncExternalStore(queue.subscribe, queue.getSnapshot);
  const requestedTransportsRef = useRef(new Set<TransportType>());

  useEffect(() => () => queue.clearRows(), [queue]);

  /** The first device of each transport pauses the queue until its system prompt is answered. */
  const addTarget: AddTarget = (target, options) => {
    if (!requestedTransportsRef.current.has(target.transport)) {
      requestedTransportsRef.current.add(target.transport);
      const resumeQueue = queue.pauseQueue();
      void requestAccessOnce(transportPermissions[target.transport]).finally(resumeQueue);
    }
    return queue.addTarget(target, options);
  };

  return { ...snapshot, queue, addTarget };
}
