import { useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps, CaptureResult } from '../photoTypes';

export function CameraPreview({
  position,
  isActive,
  onUnavailable,
  style,
  ref,
}: CameraPreviewProps) {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  async function capturePhoto(): Promise<CaptureResult> {
    try {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      return { status: 'captured', image: { uri: `file://${filePath}` } };
    } catch {
      return { status: 'failed' };
    }
  }

  useImperativeHandle(ref, () => ({ capturePhoto }));

  return (
    <Camera
      device={position}
      isActive={isActive}
      outputs={[photoOutput]}
      // A phone held flat over a card has no reliable device orientation.
      orientationSource="interface"
      onError={() => onUnavailable()}
      style={style}
    />
  );
}
