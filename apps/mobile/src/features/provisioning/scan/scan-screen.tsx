import type { ProvisioningTarget } from '@sdc/provisioning';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n';
import { Button, DarkThemeProvider, useTheme } from '../../../ui';
import { useAddDeviceFlow } from '../flow-context';
import { PermissionGate } from '../permissions/permission-gate';
import { WizardScreen } from '../wizard-screen';
import { DeviceScanner, type ScanFeedback } from './device-scanner';
import { PasteCodeDialog } from './paste-code-dialog';
import { ScanSheet } from './scan-sheet';

/** In a shorter window, an illustration would push the permission's button out of view. */
const MIN_ILLUSTRATED_HEIGHT = 780;

function Backdrop() {
  const { colors } = useTheme();
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />;
}

export function ScanScreen() {
  const { target: lastTarget, resultByDeviceName, selectTarget } = useAddDeviceFlow();
  const isFocused = useIsFocused();
  const isShortWindow = useWindowDimensions().height < MIN_ILLUSTRATED_HEIGHT;
  const [isPasting, setIsPasting] = useState(false);

  // The camera usually still points at the previous code when the user returns here.
  function handleScan(target: ProvisioningTarget): ScanFeedback | null {
    if (isPasting) return null;
    if (target.name !== lastTarget?.name && resultByDeviceName.get(target.name) !== 'added') {
      selectTarget(target);
      return null;
    }
    return {
      message: t('provisioning.scan.repeatedCode', { deviceName: target.name }),
      action: (
        <Button
          variant="text"
          size="small"
          label={t('provisioning.scan.useAgain')}
          onPress={() => selectTarget(target)}
        />
      ),
    };
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <DarkThemeProvider>
        <Backdrop />
        <WizardScreen stepNumber={1}>
          <PermissionGate capability="camera" variant={isShortWindow ? 'notice' : 'page'}>
            {isFocused && <DeviceScanner onScan={handleScan} style={styles.scanner} />}
          </PermissionGate>
        </WizardScreen>
      </DarkThemeProvider>
      <ScanSheet onPaste={() => setIsPasting(true)} />
      {isPasting && <PasteCodeDialog onSubmit={selectTarget} onClose={() => setIsPasting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, scanner: { flexGrow: 1 } });
