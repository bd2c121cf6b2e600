import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { Notice } from '../feedback/notice';
import { Button } from '../primitives/button';
import { IconButton } from '../primitives/icon-button';
import { DarkThemeProvider, radii, spacing } from '../theme';
import { darkColors } from '../theme/colors';
import { CameraPreview } from './camera-preview';
import { Viewfinder } from './viewfinder';

interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  style: StyleProp<ViewStyle>;
}

/** A camera preview with a torch. The caller obtains the camera permission first. */
export function QrScanner({ onScan, style }: QrScannerProps) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        tone="error"
        message={t('common.camera.failed')}
        action={
          <Button
            variant="text"
            size="small"
            label={t('common.retry')}
            onPress={() => setHasFailed(false)}
          />
        }
      />
    );
  }

  return (
    <DarkThemeProvider>
      <View style={[styles.scanner, style]}>
        <View accessible role="img" aria-label={t('common.camera.preview')} style={styles.preview}>
          <CameraPreview isTorchOn={isTorchOn} onScan={onScan} onError={() => setHasFailed(true)} />
          <View style={styles.scrim} />
          <Viewfinder />
        </View>
        <View style={styles.torch}>
          <IconButton
            variant="tonal"
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={isTorchOn ? t('common.camera.torchOff') : t('common.camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  scanner: {
    minHeight: 160,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: darkColors.nodeGroup,
  },
  preview: { position: 'absolute', inset: 0, justifyContent: 'center', padding: spacing.xxl },
  // Keeps the viewfinder visible on a white label.
  scrim: { position: 'absolute', inset: 0, backgroundColor: darkColors.background, opacity: 0.3 },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
