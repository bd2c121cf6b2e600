import type { TransportType } from '@sdc/provisioning';
import { useState } from 'react';
import { t } from '../../../i18n';
import { SegmentedControl, type Option } from '../../../ui';
import { PermissionGate } from '../permissions/permission-gate';
import { StepHeading } from '../step-heading';
import { WizardScreen } from '../wizard-screen';
import { BluetoothDeviceList } from './bluetooth-device-list';
import { HotspotInstructions } from './hotspot-instructions';

const TRANSPORT_OPTIONS: Option<TransportType>[] = [
  { value: 'ble', label: t('provisioning.manual.ble') },
  { value: 'softap', label: t('provisioning.manual.softap') },
];

export function ManualScreen() {
  const [transport, setTransport] = useState<TransportType>('ble');
  return (
    <WizardScreen stepNumber={1} variant="back" isBannerHidden={transport === 'softap'}>
      <StepHeading
        title={t('provisioning.manual.title')}
        message={t('provisioning.manual.message')}
      />
      <SegmentedControl
        label={t('provisioning.manual.transport')}
        options={TRANSPORT_OPTIONS}
        value={transport}
        onValueChange={setTransport}
      />
      <PermissionGate key={transport} capability={transport}>
        {transport === 'ble' ? <BluetoothDeviceList /> : <HotspotInstructions />}
      </PermissionGate>
    </WizardScreen>
  );
}
