import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { JpegPhoto } from '../../../services/device/photoTypes';
import { radius } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import type { PhotoKind } from '../form/steps';
import { IdCardIllustration, SelfieIllustration } from './PhotoIllustrations';

interface PhotoAreaProps {
  kind: PhotoKind;
  photo: JpegPhoto | undefined;
}

/** Shows the whole photo, or a drawing of what to photograph. */
export function PhotoArea({ kind, photo }: PhotoAreaProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useIsCompactScreen() ? 160 : 220;
  const Illustration =
    kind === 'selfie' ? SelfieIllustration : IdCardIllustration;
  return (
    <View style={[styles.area, { height }, !photo && styles.empty]}>
      {photo ? (
        <Image
          accessible
          aria-label={t(`kyc.${kind}.name`)}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.disabled,
  },
}));
