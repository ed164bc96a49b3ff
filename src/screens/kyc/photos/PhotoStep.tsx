import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DarkThemeScope } from '../../../components/DarkThemeScope';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PageHeading } from '../../../components/PageHeading';
import { ScrollScreen } from '../../../components/Screen';
import type { PhotoUpload } from '../../../hooks/usePhotoUpload';
import { useServices } from '../../../hooks/useServices';
import type { PhotoKind } from '../form/steps';
import { CameraCapture } from './CameraCapture';
import { PhotoArea } from './PhotoArea';
import { PhotoButtons } from './PhotoButtons';
import { useCameraAccess } from './useCameraAccess';

const TIP_NAMES = ['frame', 'light', 'cover'] as const;

interface PhotoStepProps {
  header: ReactNode;
  kind: PhotoKind;
  upload: PhotoUpload;
  onContinue: () => void;
}

export function PhotoStep({
  header,
  kind,
  upload,
  onContinue,
}: PhotoStepProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const camera = useCameraAccess(upload.pickFromGallery);
  const settingsAction = {
    label: t('kyc.photo.openSettings'),
    onPress: () => links.openAppSettings(),
  };

  if (camera.isOpen) {
    return (
      <DarkThemeScope>
        <CameraCapture
          kind={kind}
          upload={upload}
          onClose={camera.closeCamera}
          onUnavailable={camera.reportUnavailable}
        />
      </DarkThemeScope>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <ErrorNotice error={upload.selectionError} />
          <PhotoButtons
            upload={upload}
            onOpenCamera={camera.openCamera}
            onContinue={onContinue}
          />
        </>
      }
    >
      <PageHeading
        title={t(`kyc.${kind}.heading`)}
        message={t(`kyc.${kind}.message`)}
      />
      {camera.problem && (
        <Notice
          icon="camera-off-outline"
          message={t(`kyc.photo.${camera.problem}`)}
          action={camera.problem === 'denied' ? settingsAction : undefined}
        />
      )}
      <PhotoArea kind={kind} photo={upload.photo} />
      <Column gap={8}>
        {TIP_NAMES.map(tipName => (
          <Row key={tipName} gap={8} align="flex-start">
            <Icon name="check-circle" size={20} color="success" />
            <AppText>{t(`kyc.${kind}.tips.${tipName}`)}</AppText>
          </Row>
        ))}
      </Column>
    </ScrollScreen>
  );
}
