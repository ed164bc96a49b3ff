import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes } from '../../../theme/palette';
import { fontFamilies, radius } from '../../../theme/tokens';
import type { DatePickerDialogProps } from '../datePickerTypes';
import { toPickedResult, toPickerDates } from './pickerDates';

/** The iOS picker is a plain view, so this adds the sheet and its buttons. */
export function IosDatePickerDialog(props: DatePickerDialogProps) {
  const { title, confirmLabel, cancelLabel, language, colorScheme, onClose } =
    props;
  const pickerDates = toPickerDates(props);
  const [value, setValue] = useState(pickerDates.value);
  const insets = useSafeAreaInsets();
  const colors = palettes[colorScheme];
  const cancelPicker = () => onClose({ status: 'cancelled' });

  return (
    <Modal transparent animationType="fade" onRequestClose={cancelPicker}>
      <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden style={styles.fill} onPress={cancelPicker} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.toolbar}>
            <Button
              title={cancelLabel}
              color={colors.textMuted}
              onPress={cancelPicker}
            />
            <Text role="heading" style={[styles.title, { color: colors.text }]}>
              {title}
            </Text>
            <Button
              title={confirmLabel}
              color={colors.text}
              onPress={() => onClose(toPickedResult(value))}
            />
          </View>
          <DateTimePicker
            {...pickerDates}
            testID="date-picker"
            value={value}
            mode="date"
            display="spinner"
            locale={language}
            themeVariant={colorScheme}
            onValueChange={(_event, newValue) => setValue(newValue)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
  },
  title: {
    flex: 1,
    fontFamily: fontFamilies[600],
    fontSize: 18,
    textAlign: 'center',
  },
});
