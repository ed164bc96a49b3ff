import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { JpegPhoto } from '../../../services/device/photoTypes';
import { palettes } from '../../../theme/palette';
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
  const height = useIsCompactScreen() ? 116 : 220;
  const Illustration =
    kind === 'selfie' ? SelfieIllustration : IdCardIllustration;

  if (!photo) {
    return (
      <View style={[styles.area, styles.empty, { height }]}>
        <Illustration />
      </View>
    );
  }
  return (
    <View style={[styles.area, styles.filled, { minHeight: height }]}>
      <Image
        source={{ uri: photo.uri }}
        style={StyleSheet.absoluteFill}
        accessible
        aria-label={t(`kyc.${kind}.name`)}
        resizeMode="contain"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  filled: { flexGrow: 1, backgroundColor: palettes.dark.surface },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.disabled,
  },
}));
