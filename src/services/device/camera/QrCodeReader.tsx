import { useRef } from 'react';
import { Camera } from 'react-native-vision-camera';
import type { QrCodeReaderProps } from '../photoTypes';
import { useQrCodeOutput } from './useQrCodeOutput';

export function QrCodeReader({
  isActive,
  onScan,
  onUnavailable,
  style,
}: QrCodeReaderProps) {
  const lastText = useRef<string>(undefined);

  // The output reports a code for every frame that shows it.
  const qrCodeOutput = useQrCodeOutput(text => {
    if (text && text !== lastText.current) {
      lastText.current = text;
      onScan(text);
    }
  });

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[qrCodeOutput]}
      onError={() => onUnavailable()}
      style={style}
    />
  );
}
