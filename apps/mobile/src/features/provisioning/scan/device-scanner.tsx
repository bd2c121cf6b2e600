import { parseQrPayload, type ProvisioningTarget } from '@sdc/provisioning';
import type { ComponentProps } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../../i18n';
import { Notice, QrScanner, spacing } from '../../../ui';
import { useTransientValue } from './use-transient-value';

export type ScanFeedback = ComponentProps<typeof Notice>;

interface DeviceScannerProps {
  /** Called for every read, also repeated ones. Returns what to show over the preview, if anything. */
  onScan: (target: ProvisioningTarget) => ScanFeedback | null;
  style: StyleProp<ViewStyle>;
}

/** Reads provisioning codes, and keeps scanning after any other code. */
export function DeviceScanner({ onScan, style }: DeviceScannerProps) {
  const [feedback, showFeedback] = useTransientValue<ScanFeedback>();

  function handleScan(text: string) {
    const target = parseQrPayload(text);
    const scanFeedback: ScanFeedback | null = target
      ? onScan(target)
      : { tone: 'error', message: t('provisioning.scan.invalidCode') };
    if (scanFeedback) showFeedback(scanFeedback);
  }

  return (
    <View style={style}>
      <QrScanner onScan={handleScan} style={styles.scanner} />
      {feedback && <Notice {...feedback} style={styles.feedback} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flexGrow: 1 },
  feedback: { position: 'absolute', top: spacing.sm, right: spacing.sm, left: spacing.sm },
});
