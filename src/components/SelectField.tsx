import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './FieldFrame';
import { OptionSheet, type OptionListProps } from './OptionSheet';
import { PressableField } from './PressableField';

/** A field that opens its options in a sheet. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  searchPlaceholder,
  ...fieldProps
}: FieldProps & OptionListProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={t('common.choose')}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        searchPlaceholder={searchPlaceholder}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
