import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with AVFoundation. On Android, Metro resolves the `.android.ts` file. */
export function useQrCodeOutput(
  onFrame: (text: string | undefined) => void,
): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => onFrame(objects.find(isScannedCode)?.value),
  });
}
