import type { ProvisioningTarget } from '@sdc/provisioning';
import { selectionAsync } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { t } from '../../i18n';
import { Button, ButtonRow } from '../../ui';
import { DeviceScanner, PermissionGate, type ScanFeedback } from '../provisioning';
import { ROW_LIMIT } from './import-report';
import type { AddTarget } from './use-batch-queue';

const PREVIEW_HEIGHT_FRACTION = 0.26;
/** A code that is read again within this time has not left the camera's view. */
const MAX_READ_INTERVAL_MS = 2000;

interface DeviceSourcesProps {
  addTarget: AddTarget;
  onSearch: () => void;
  onImport: () => void;
}

export function DeviceSources({ addTarget, onSearch, onImport }: DeviceSourcesProps) {
  const isFocused = useIsFocused();
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const lastAdditionRef = useRef<{ name: string; readAtMs: number }>(null);

  function recordAddition({ name }: ProvisioningTarget) {
    lastAdditionRef.current = { name, readAtMs: Date.now() };
  }

  function isStillInView({ name }: ProvisioningTarget): boolean {
    const addition = lastAdditionRef.current;
    return addition?.name === name && Date.now() - addition.readAtMs < MAX_READ_INTERVAL_MS;
  }

  function addAnotherDevice(target: ProvisioningTarget) {
    if (!isStillInView(target)) addTarget(target, { isAnotherDevice: true });
    recordAddition(target);
  }

  function handleScan(target: ProvisioningTarget): ScanFeedback {
    const result = addTarget(target);
    if (result === 'limit_reached') {
      return { tone: 'error', message: t('batch.limitReached', ROW_LIMIT) };
    }
    if (result !== 'duplicate') void selectionAsync();
    const messageKey = result === 'corrected' ? 'batch.correctedDevice' : 'batch.queuedDevice';
    const message = t(messageKey, { deviceName: target.name });
    if (result !== 'duplicate' || isStillInView(target)) {
      recordAddition(target);
      return { tone: 'success', message };
    }
    // A code that comes into view again may be on another board: Arduino examples share one name.
    return {
      message,
      action: (
        <Button
          variant="text"
          size="small"
          label={t('batch.addSameName')}
          onPress={() => addAnotherDevice(target)}
        />
      ),
    };
  }

  return (
    <>
      <PermissionGate capability="camera" variant="notice">
        {isFocused && <DeviceScanner onScan={handleScan} style={{ height: previewHeight }} />}
      </PermissionGate>
      <ButtonRow>
        <Button variant="tonal" size="small" label={t('batch.search.title')} onPress={onSearch} />
        <Button variant="tonal" size="small" label={t('batch.list.title')} onPress={onImport} />
      </ButtonRow>
    </>
  );
}
