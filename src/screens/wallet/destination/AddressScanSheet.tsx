import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import type { CameraPermission } from '../../../services/device/photoTypes';
import { radius } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';

type CameraState = CameraPermission | 'requesting' | 'unavailable';

interface ViewfinderProps {
  isActive: boolean;
  onScan: (text: string) => void;
}

function Viewfinder({ isActive, onScan }: ViewfinderProps) {
  const { t } = useTranslation();
  const { camera, links } = useServices();
  const styles = useStyles();
  const [state, setState] = useState<CameraState>('requesting');

  useEffect(() => {
    void camera.requestPermission().then(setState);
  }, [camera]);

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
            isActive={isActive}
            onScan={onScan}
            onUnavailable={() => setState('unavailable')}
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
  const isScreenActive = useIsScreenActive();

  function acceptText(text: string) {
    haptics.playFeedback('impact');
    onClose();
    onScan(text);
  }

  return (
    <Sheet isOpen={isOpen} title={t('transfers.scan.title')} onClose={onClose}>
      <Viewfinder isActive={isScreenActive} onScan={acceptText} />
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
