import { VisionCamera } from 'react-native-vision-camera';
import type { CameraService } from '../photoTypes';
import { CameraPreview } from './CameraPreview';
import { QrCodeReader } from './QrCodeReader';

export const camera: CameraService = {
  async requestPermission() {
    // On Android even a request that shows no prompt can pause the activity.
    if (VisionCamera.cameraPermissionStatus === 'authorized') {
      return 'granted';
    }
    const isGranted = await VisionCamera.requestCameraPermission().catch(
      () => false,
    );
    return isGranted ? 'granted' : 'denied';
  },
  CameraPreview,
  QrCodeReader,
};
