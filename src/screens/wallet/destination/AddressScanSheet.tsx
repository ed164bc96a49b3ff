import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../hooks/useServices';
import { radius } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { useScannerCamera } from './useScannerCamera';

function Viewfinder({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation();
  const { camera, links } = useServices();
  const styles = useStyles();
  const { state, isAppActive, markUnavailable } = useScannerCamera();

  if (state === 'denied' || state === 'unavailable') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t(`transfers.scan.${state}.title`)}
        message={t(`transfers.scan.${state}.message`)}
        action={
          state === 'denied'
            ? {
                label: t('transfers.scan.openSettings'),
                onPress: () => links.openAppSettings(),
              }
            : undefined
        }
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {state === 'granted' && (
          <camera.QrCodeReader
            isActive={isAppActive}
            onScan={onScan}
            onUnavailable={markUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.guide} />
      </View>
      <AppText color="textMuted" align="center">
        {t('transfers.scan.hint')}
      </AppText>
    </>
  );
}

interface AddressScanSheetProps {
  isOpen: boolean;
  onScan: (text: string) => void;
  onClose: () => void;
}

export function AddressScanSheet({
  isOpen,
  onScan,
  onClose,
}: AddressScanSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function acceptText(text: string) {
    haptics.playFeedback('impact');
    onClose();
    onScan(text);
  }

  return (
    <Sheet isOpen={isOpen} title={t('transfers.scan.title')} onClose={onClose}>
      <Viewfinder onScan={acceptText} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  guide: {
    width: '66%',
    aspectRatio: 1,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
