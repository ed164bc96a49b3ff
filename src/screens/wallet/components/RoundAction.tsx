import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import type { LabelledAction } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';

export function RoundAction({
  icon,
  label,
  onPress,
}: LabelledAction & { icon: IconName }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.action}
    >
      <IconDisc name={icon} size={48} />
      <AppText size={13} weight={500} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, maxWidth: 100, alignItems: 'center', gap: 6 },
});
