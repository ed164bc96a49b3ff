import { StyleSheet } from 'react-native';
import { size } from '../theme/tokens';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps) {
  const uncheckedColor = error === undefined ? 'textMuted' : 'error';
  return (
    <Column>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'primary' : uncheckedColor}
        />
        <AppText>{label}</AppText>
      </Touchable>
      {error !== undefined && (
        <ErrorText style={styles.error}>{error}</ErrorText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  error: { paddingLeft: 32 },
});
