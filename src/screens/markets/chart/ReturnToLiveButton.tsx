import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radius, size } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import type { LayerProps } from './layerProps';

const BUTTON_SIZE = 28;
const HIT_SLOP = (size.touchTarget - BUTTON_SIZE) / 2;

/** Sits in the price axis beside the volume pane, where it covers nothing. */
export function ReturnToLiveButton({
  model,
  frame,
  onPress,
}: LayerProps & { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('chart.returnToLive')}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[
        styles.button,
        {
          left: frame.plotWidth + HIT_SLOP,
          top: model.layout.volumePane.content.top + 1,
        },
      ]}
    >
      <Icon name="chevron-double-right" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
