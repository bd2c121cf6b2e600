import type { ProvisioningTarget } from '@sdc/provisioning';
import { useEffect } from 'react';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, EmptyState } from '../../../ui';
import { useAddDeviceFlow } from '../flow-context';
import { PermissionGate } from '../permissions/permission-gate';
import { WizardScreen } from '../wizard-screen';

function ConnectionTrigger({ target }: { target: ProvisioningTarget }) {
  const { deviceConnector } = useServices();
  const { actor } = useAddDeviceFlow();
  // A phone shows its hotspot prompt automatically; a browser opens its chooser only on a tap.
  const requiresTap = target.transport === 'ble' && deviceConnector.requiresUserGesture(target);

  useEffect(() => {
    if (!requiresTap) actor.send({ type: 'start', target });
  }, [actor, requiresTap, target]);

  return (
    requiresTap && (
      <EmptyState
        illustration="icon"
        icon="bluetooth-connect"
        title={t('provisioning.chooser.title', { deviceName: target.name })}
        message={t('provisioning.chooser.message')}
        action={
          <Button
            label={t('provisioning.connect')}
            onPress={() => actor.send({ type: 'start', target })}
          />
        }
      />
    )
  );
}

/** Obtains the permissions and the tap that the transport needs, then starts the machine. */
export function AccessStep({ target }: { target: ProvisioningTarget }) {
  return (
    <WizardScreen stepNumber={2} variant="back">
      <PermissionGate capability={target.transport}>
        <ConnectionTrigger target={target} />
      </PermissionGate>
    </WizardScreen>
  );
}
