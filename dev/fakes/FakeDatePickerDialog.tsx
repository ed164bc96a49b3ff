import { useState } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';
import * as z from 'zod';
import type { DatePickerDialogProps } from '../../src/services/device/datePickerTypes';

/** Takes the date as typed `yyyy-MM-dd` text. */
export function FakeDatePickerDialog({
  title,
  confirmLabel,
  cancelLabel,
  initialDate,
  minimumDate = '0000-01-01',
  maximumDate = '9999-12-31',
  onClose,
}: DatePickerDialogProps) {
  const [date, setDate] = useState(initialDate);
  const isSelectable =
    z.iso.date().safeParse(date).success &&
    date >= minimumDate &&
    date <= maximumDate;
  const cancelPicker = () => onClose({ status: 'cancelled' });

  return (
    <Modal transparent onRequestClose={cancelPicker}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{title}</Text>
          <TextInput
            testID="date-picker-input"
            accessibilityLabel="YYYY-MM-DD"
            placeholder="YYYY-MM-DD"
            value={date}
            onChangeText={setDate}
            style={styles.input}
          />
          <Button
            testID="date-picker-confirm"
            title={confirmLabel}
            color="#000000"
            disabled={!isSelectable}
            onPress={() => onClose({ status: 'picked', date })}
          />
          <Button
            testID="date-picker-cancel"
            title={cancelLabel}
            color="#646d7c"
            onPress={cancelPicker}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000080',
  },
  dialog: {
    width: 280,
    gap: 12,
    padding: 20,
    borderRadius: 16,
    backgroundColor: '#ffffff',
  },
  title: { fontSize: 18, fontWeight: '600' },
  input: {
    padding: 12,
    borderRadius: 8,
    fontSize: 18,
    color: '#000000',
    backgroundColor: '#f2f2f7',
  },
});
