import { provisioningMachine, type ProvisioningTarget } from '@sdc/provisioning';
import { useActorRef } from '@xstate/react';
import { router, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWakeLock } from '../../ui';
import { AddDeviceFlowContext, type DeviceResult } from './flow-context';
import { useProvisioningDependencies } from './use-provisioning-dependencies';

/** Owns the provisioning actor. Unmounting stops it, which disconnects the device. */
export function AddDeviceLayout() {
  const actor = useActorRef(provisioningMachine, { input: useProvisioningDependencies() });
  const [target, setTarget] = useState<ProvisioningTarget | null>(null);
  const [resultByDeviceName, setResultByDeviceName] = useState(new Map<string, DeviceResult>());
  useWakeLock();

  useEffect(() => {
    const subscription = actor.subscribe((snapshot) => {
      const deviceName = snapshot.context.target?.name;
      const hasEnded = snapshot.matches('done') || snapshot.matches('failed');
      if (deviceName === undefined || !hasEnded) return;
      const result = snapshot.context.error?.code ?? 'added';
      setResultByDeviceName((results) => new Map(results).set(deviceName, result));
    });
    return () => subscription.unsubscribe();
  }, [actor]);

  function selectTarget(selectedTarget: ProvisioningTarget) {
    setTarget(selectedTarget);
    router.navigate('/add-device/setup');
  }

  return (
    <AddDeviceFlowContext value={{ actor, target, resultByDeviceName, selectTarget }}>
      <Stack screenOptions={{ headerShown: false }} />
    </AddDeviceFlowContext>
  );
}
