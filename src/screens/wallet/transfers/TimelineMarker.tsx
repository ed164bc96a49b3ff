import { View } from 'react-native';
import type { TimelineStep } from '../../../../domain/transfers/transferTimeline';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { createThemedStyles } from '../../../theme/useTheme';

const MARKER_ICONS = {
  done: { name: 'check-circle', color: 'text' },
  current: { name: 'radiobox-marked', color: 'accent' },
  upcoming: { name: 'circle-outline', color: 'disabled' },
  rejected: { name: 'close-circle', color: 'error' },
  cancelled: { name: 'minus-circle', color: 'textMuted' },
} as const;

/** A step's icon, and the line that joins it to the next step. */
export function TimelineMarker({
  step: { state, progress },
  isLast,
}: {
  step: TimelineStep;
  isLast: boolean;
}) {
  const styles = useStyles();
  const marker =
    state === 'rejected' || state === 'cancelled' ? state : progress;
  return (
    <Column align="center">
      <Icon size={22} {...MARKER_ICONS[marker]} />
      {!isLast && <View style={styles.connector} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
}));
