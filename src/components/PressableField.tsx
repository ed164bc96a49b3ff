import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PressableFieldProps extends FieldProps {
  valueText?: string;
  placeholder: string;
  trailingIcon: IconName;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet or a dialog. */
export function PressableField({
  valueText,
  placeholder,
  trailingIcon,
  onPress,
  ...fieldProps
}: PressableFieldProps) {
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueText}
        onPress={onPress}
        style={styles.control}
      >
        <AppText
          size={16}
          color={valueText ? 'text' : 'textMuted'}
          numberOfLines={1}
        >
          {valueText ?? placeholder}
        </AppText>
        <Icon name={trailingIcon} size={20} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 8,
  },
});
