import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { AppText } from '../../components/AppText';
import { InsetPanel } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { radius, size } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export function ScreenshotField({ upload }: { upload: PhotoUpload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photo, progress } = upload;

  if (!photo) {
    return (
      <Column gap={8}>
        <Touchable
          disabled={upload.isSelecting}
          onPress={() => upload.pickFromGallery()}
          style={styles.addButton}
        >
          <Icon name="image-plus-outline" size={20} color="textMuted" />
          <AppText weight={600}>{t('support.form.addScreenshot')}</AppText>
        </Touchable>
        <ErrorNotice error={upload.selectionError} />
      </Column>
    );
  }
  return (
    <InsetPanel>
      <Row gap={12}>
        <Image
          aria-hidden
          source={{ uri: photo.uri }}
          style={styles.thumbnail}
        />
        <Column fill gap={8}>
          <AppText weight={600}>{t('support.form.screenshotAttached')}</AppText>
          {progress > 0 && (
            <ProgressBar
              progress={progress}
              label={t('support.form.uploadProgress')}
            />
          )}
        </Column>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('support.form.removeScreenshot')}
          onPress={upload.removePhoto}
        />
      </Row>
    </InsetPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  addButton: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.disabled,
  },
  thumbnail: { width: 56, height: 56, borderRadius: 8 },
}));
