import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerDialogProps } from '../datePickerTypes';
import { toPickedResult, toPickerDates } from './pickerDates';

/** The system dialog, which takes its month names and theme from the activity. */
export function AndroidDatePickerDialog(props: DatePickerDialogProps) {
  const { confirmLabel, cancelLabel, onClose } = props;
  const cancelPicker = () => onClose({ status: 'cancelled' });

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      display: 'spinner',
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, value) => onClose(toPickedResult(value)),
      onDismiss: cancelPicker,
      onError: cancelPicker,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
