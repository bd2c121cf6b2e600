import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../services';

/** Searches by the remembered prefix: at once on a phone, and after a tap in a browser. */
export function useDeviceSearch(onResult: (deviceNames: string[], isUserChoice: boolean) => void) {
  const { deviceConnector, searchPrefixStore } = useServices();
  const { prefix } = useStore(searchPrefixStore.state);
  const controllerRef = useRef<AbortController>(null);
  const usesChooser = deviceConnector.requiresUserGesture({
    name: '',
    transport: 'ble',
    pop: null,
  });

  const { mutate, isPending, error, data } = useMutation({
    mutationFn: async () => {
      controllerRef.current?.abort();
      const controller = (controllerRef.current = new AbortController());
      const devices = await deviceConnector.searchDevices(prefix, controller.signal);
      const deviceNames = [...new Set(devices.map(({ name }) => name))];
      if (!controller.signal.aborted) onResult(deviceNames, usesChooser);
      return deviceNames;
    },
  });

  useEffect(() => {
    if (!usesChooser) mutate();
    return () => controllerRef.current?.abort();
  }, [usesChooser, mutate]);

  return {
    prefix,
    setPrefix: searchPrefixStore.savePrefix,
    usesChooser,
    isSearching: isPending,
    isEmpty: data?.length === 0,
    error,
    startSearch: () => mutate(),
  };
}
