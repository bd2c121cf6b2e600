import type { ProvisioningTarget } from '@sdc/provisioning';
import { selectionAsync } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { Button, ButtonRow } from '../../ui';
import { DeviceScanner, PermissionGate, type ScanFeedback } from '../provisioning';
import { ROW_LIMIT } from './import-report';
import type { AddTarget } from './use-batch-queue';

interface DeviceSourcesProps {
  addTarget: AddTarget;
  onSearch: () => void;
  onImport: () => void;
}

export function DeviceSources({ addTarget, onSearch, onImport }: DeviceSourcesProps) {
  const isFocused = useIsFocused();

  function handleScan(target: ProvisioningTarget): ScanFeedback {
    const result = addTarget(target);
    if (result === 'added') void selectionAsync();
    return result === 'limit_reached'
      ? { tone: 'error', message: t('batch.limitReached', ROW_LIMIT) }
      : { tone: 'success', message: t('batch.queuedDevice', { deviceName: target.name }) };
  }

  return (
    <>
      <PermissionGate capability="camera" variant="notice">
        {isFocused && <DeviceScanner onScan={handleScan} style={styles.scanner} />}
      </PermissionGate>
      <ButtonRow>
        <Button
          variant="tonal"
          size="small"
          icon="bluetooth"
          label={t('batch.search.title')}
          onPress={onSearch}
        />
        <Button
          variant="tonal"
          size="small"
          icon="file-import-outline"
          label={t('batch.list.title')}
          onPress={onImport}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ scanner: { height: 220 } });
