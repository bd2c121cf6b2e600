import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}
