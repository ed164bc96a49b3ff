import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import type { PhotoUpload } from '../../../hooks/usePhotoUpload';
import { radius } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import type { PhotoKind } from '../form/steps';

interface PhotoUploadTileProps {
  kind: PhotoKind;
  upload: PhotoUpload;
  isSubmitting: boolean;
  onEdit: () => void;
}

export function PhotoUploadTile({
  kind,
  upload,
  isSubmitting,
  onEdit,
}: PhotoUploadTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photo, progress, isUploaded } = upload;
  const name = t(`kyc.${kind}.name`);
  const unsentStatus = isSubmitting
    ? t('kyc.review.uploading', { percent: Math.floor(progress * 100) })
    : t('kyc.review.ready');
  const status = isUploaded ? t('kyc.review.uploaded') : unsentStatus;

  return (
    <Touchable
      aria-label={t('kyc.review.editItem', { name })}
      aria-valuetext={status}
      disabled={isSubmitting}
      onPress={onEdit}
      style={styles.tile}
    >
      <Image source={{ uri: photo?.uri }} style={styles.image} />
      <Column gap={4} style={styles.caption}>
        <Row justify="space-between">
          <AppText weight={600}>{name}</AppText>
          {!isSubmitting && (
            <Icon name="pencil-outline" size={18} color="textMuted" />
          )}
        </Row>
        <AppText size={12} color={isUploaded ? 'success' : 'textMuted'}>
          {status}
        </AppText>

        <ProgressBar
          progress={progress}
          label={t('kyc.review.uploadProgress', { name })}
          color={isUploaded ? 'success' : 'accent'}
        />
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  image: { width: '100%', aspectRatio: 5 / 4, backgroundColor: colors.surface },
  caption: { padding: 12 },
}));
