import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import type { PhotoUpload } from '../../../hooks/usePhotoUpload';

interface PhotoButtonsProps {
  upload: PhotoUpload;
  onOpenCamera: () => void;
  onContinue: () => void;
}

export function PhotoButtons({
  upload,
  onOpenCamera,
  onContinue,
}: PhotoButtonsProps) {
  const { t } = useTranslation();
  const { photo, isSelecting, pickFromGallery } = upload;
  const cameraProps = {
    icon: 'camera-outline',
    disabled: isSelecting,
    onPress: onOpenCamera,
  } as const;
  const galleryProps = {
    variant: 'secondary',
    isLoading: isSelecting,
    onPress: pickFromGallery,
  } as const;

  if (!photo) {
    return (
      <>
        <Button {...cameraProps} label={t('kyc.photo.take')} />
        <Button {...galleryProps} label={t('kyc.photo.chooseFromGallery')} />
      </>
    );
  }
  return (
    <>
      <Button
        label={t('kyc.continue')}
        disabled={isSelecting}
        onPress={onContinue}
      />
      <Row gap={8}>
        <Button
          {...cameraProps}
          fill
          variant="secondary"
          label={t('kyc.photo.retake')}
        />
        <Button
          {...galleryProps}
          fill
          icon="image-outline"
          label={t('kyc.photo.gallery')}
        />
      </Row>
    </>
  );
}
