import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

// By default the decoder comes from a CDN, which a network without internet access cannot reach.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });

export function createQrDetector(): BarcodeDetector {
  return new BarcodeDetector({ formats: ['qr_code'] });
}
