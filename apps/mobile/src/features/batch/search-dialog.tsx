import type { BatchQueue } from '@sdc/provisioning';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import {
  Button,
  CheckboxRow,
  Dialog,
  ListCard,
  Notice,
  spacing,
  TextField,
  useSnackbar,
} from '../../ui';
import { DeviceSearch, parsePopInput, PermissionGate, POP_FIELD_PROPS } from '../provisioning';
import { describeAdditions } from './import-report';
import type { AddTarget } from './use-batch-queue';

interface SearchDialogProps {
  queue: BatchQueue;
  isRadioInUse: boolean;
  addTarget: AddTarget;
  onClose: () => void;
}

export function SearchDialog({ queue, isRadioInUse, addTarget, onClose }: SearchDialogProps) {
  const showSnackbar = useSnackbar();
  const [deviceNames, setDeviceNames] = useState<string[]>([]);
  const [excludedNames, setExcludedNames] = useState<string[]>([]);
  const [popText, setPopText] = useState('');
  const selectedNames = deviceNames.filter((name) => !excludedNames.includes(name));

  // A search closes the session of a running device.
  useEffect(() => queue.pauseQueue(), [queue]);

  // A browser's chooser yields one device per search, so its results accumulate.
  function handleResult(foundNames: string[], isUserChoice: boolean) {
    setDeviceNames((names) =>
      isUserChoice ? [...new Set([...names, ...foundNames])] : foundNames,
    );
  }

  function setSelected(deviceName: string, isSelected: boolean) {
    const otherNames = excludedNames.filter((name) => name !== deviceName);
    setExcludedNames(isSelected ? otherNames : [...otherNames, deviceName]);
  }

  function addSelectedDevices() {
    const pop = parsePopInput(popText);
    const results = selectedNames.map((name) => addTarget({ name, transport: 'ble', pop }));
    showSnackbar(describeAdditions(results));
    onClose();
  }

  return (
    <Dialog
      title={t('batch.search.title')}
      onClose={onClose}
      actions={
        <Button
          label={t('batch.search.add', { count: selectedNames.length })}
          disabled={selectedNames.length === 0}
          onPress={addSelectedDevices}
        />
      }
    >
      {isRadioInUse ? (
        <Notice message={t('batch.search.waitingForRadio')} />
      ) : (
        <PermissionGate capability="ble" variant="notice">
          <TextField
            {...POP_FIELD_PROPS}
            enterKeyHint="done"
            hint={t('batch.search.popHint')}
            value={popText}
            onChangeText={setPopText}
          />
          <DeviceSearch onResult={handleResult}>
            <ListCard style={styles.results}>
              {deviceNames.map((name) => (
                <CheckboxRow
                  key={name}
                  title={name}
                  value={selectedNames.includes(name)}
                  onValueChange={(isSelected) => setSelected(name, isSelected)}
                />
              ))}
            </ListCard>
          </DeviceSearch>
        </PermissionGate>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ results: { marginHorizontal: -spacing.lg } });
