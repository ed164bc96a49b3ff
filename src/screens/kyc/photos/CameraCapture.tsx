import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import { RefusalError } from '../../../../domain/core/RefusalError';
import { AppText } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { StackHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Touchable } from '../../../components/Touchable';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import type { PhotoUpload } from '../../../hooks/usePhotoUpload';
import { useServices } from '../../../hooks/useServices';
import type { CameraPreviewHandle } from '../../../services/device/photoTypes';
import { radius } from '../../../theme/tokens';
import { createThemedStyles, useTheme } from '../../../theme/useTheme';
import type { PhotoKind } from '../form/steps';
import { FramingGuide } from './FramingGuide';

interface CameraCaptureProps {
  kind: PhotoKind;
  upload: PhotoUpload;
  onClose: () => void;
  onUnavailable: () => void;
}

export function CameraCapture({
  kind,
  upload,
  onClose,
  onUnavailable,
}: CameraCaptureProps) {
  const { t } = useTranslation();
  const { camera, haptics } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const isActive = useIsScreenActive();
  useAndroidBack(isActive ? onClose : undefined);

  async function captureImage() {
    haptics.playFeedback('impact');
    const result = await previewRef.current?.capturePhoto();
    if (result?.status !== 'captured') {
      throw new RefusalError('photo_capture_failed');
    }
    return result.image;
  }

  return (
    <Screen
      header={<StackHeader title={t(`kyc.${kind}.name`)} onBack={onClose} />}
      footer={
        <>
          <ErrorNotice error={upload.selectionError} />
          <AppText
            size={16}
            weight={600}
            align="center"
            style={styles.instruction}
          >
            {t(`kyc.${kind}.framing`)}
          </AppText>
          <Touchable
            aria-label={t('kyc.photo.shutter')}
            disabled={upload.isSelecting}
            onPress={() =>
              upload.selectPhoto(captureImage, { onSuccess: onClose })
            }
            style={styles.shutterRing}
          >
            <View style={styles.shutter}>
              {upload.isSelecting && (
                <ActivityIndicator color={colors.onPrimary} />
              )}
            </View>
          </Touchable>
        </>
      }
    >
      {isActive && <StatusBar barStyle="light-content" />}
      <camera.CameraPreview
        ref={previewRef}
        position={kind === 'selfie' ? 'front' : 'back'}
        isActive={isActive}
        onUnavailable={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
      <FramingGuide kind={kind} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  instruction: { paddingVertical: 8 },
  shutterRing: {
    alignSelf: 'center',
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.primary,
  },
  shutter: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
