import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

// By default the decoder comes from a CDN, which a network without internet access cannot reach.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });

export { CameraView } from 'expo-camera';
