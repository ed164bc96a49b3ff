import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
  QrCodeReaderProps,
} from '../../src/services/device/photoTypes';
import { SPECIMEN_DRAWINGS } from './specimenDrawings';
import specimenPhotos from './specimenPhotos.json';

interface FakeCamera extends CameraService {
  permission: CameraPermission;
  isAvailable: boolean;
  captureResult: 'captured' | 'failed';
  /** The QR code that the reader sees as soon as it next becomes active. */
  nextScannedText: string | undefined;
}

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    permission: 'granted',
    isAvailable: true,
    captureResult: 'captured',
    nextScannedText: undefined,
    requestPermission: async () => camera.permission,
    CameraPreview,
    QrCodeReader,
  };

  function useAvailability(onUnavailable: () => void) {
    const reportUnavailable = useEffectEvent(onUnavailable);
    useEffect(() => {
      if (!camera.isAvailable) {
        reportUnavailable();
      }
    }, []);
  }

  function CameraPreview({
    position,
    onUnavailable,
    style,
    ref,
  }: CameraPreviewProps) {
    const specimen = position === 'back' ? 'idCard' : 'portrait';
    useAvailability(onUnavailable);
    useImperativeHandle(ref, () => ({
      capturePhoto: async () =>
        camera.captureResult === 'captured'
          ? { status: 'captured', image: specimenPhotos[specimen] }
          : { status: 'failed' },
    }));

    return (
      <View style={[styles.viewfinder, style]} testID="camera-preview">
        <View style={StyleSheet.absoluteFill}>
          <SvgXml
            xml={SPECIMEN_DRAWINGS[specimen]}
            width="100%"
            height="100%"
          />
        </View>
      </View>
    );
  }

  function QrCodeReader({
    isActive,
    onScan,
    onUnavailable,
    style,
  }: QrCodeReaderProps) {
    const reportScan = useEffectEvent(onScan);
    useAvailability(onUnavailable);
    useEffect(() => {
      const text = camera.nextScannedText;
      if (isActive && text !== undefined) {
        camera.nextScannedText = undefined;
        reportScan(text);
      }
    }, [isActive]);

    return (
      <View style={[styles.viewfinder, style]}>
        <TextInput
          accessibilityLabel="QR code content"
          placeholder="QR code content, then Enter"
          placeholderTextColor="#cfdceb"
          onSubmitEditing={event => onScan(event.nativeEvent.text)}
          style={styles.input}
        />
      </View>
    );
  }

  return camera;
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#39424e',
  },
  input: { width: 210, height: 44, color: '#ffffff', textAlign: 'center' },
});
