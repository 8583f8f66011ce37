import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

// Without a detector of our own, expo-camera would fetch one from a CDN at the first scan.
prepareZXingModule({
  overrides: { locateFile: () => Asset.fromModule(decoder).uri },
  fireImmediately: true,
});
globalThis.BarcodeDetector = BarcodeDetector;
