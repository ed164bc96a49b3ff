import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Scans with ML Kit, which react-native.config.js links on Android only. */
export function useQrCodeOutput(
  onFrame: (text: string | undefined) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onFrame(barcodes[0]?.rawValue),
    onError: () => onFrame(undefined),
  });
}
