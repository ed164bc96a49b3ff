import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/time/kst';
import { useLanguage } from '../hooks/useLanguage';
import { useServices } from '../hooks/useServices';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { useTheme } from '../theme/useTheme';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

interface DateFieldProps extends FieldProps {
  value?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Where the picker opens without a value; `maximumDate` by default. */
  initialDate?: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate: CalendarDate;
}

/** A field that opens the platform's date picker. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate = maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePickerDialog } = useServices();
  const { colorScheme } = useTheme();
  const { formatCalendarDate } = useTimeFormat();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        {...fieldProps}
        valueText={value ? formatCalendarDate(value) : undefined}
        placeholder={t('common.choose')}
        trailingIcon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerDialog
          title={fieldProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          initialDate={value || initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={language}
          colorScheme={colorScheme}
          onClose={result => {
            setIsOpen(false);
            if (result.status === 'picked') {
              onChange(result.date);
            }
          }}
        />
      )}
    </>
  );
}
