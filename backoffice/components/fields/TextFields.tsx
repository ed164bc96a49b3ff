import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import styles from './fields.module.css';
import { useField, type FieldProps } from './useField';

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FieldProps<Input, Output> & Omit<ComponentProps<'input'>, 'name'>) {
  const { controlProps, frameProps } = useField({ control, name, label, hint });
  return (
    <FieldFrame {...frameProps}>
      <input
        className={styles.control}
        autoComplete="off"
        {...inputProps}
        {...controlProps}
      />
    </FieldFrame>
  );
}

export function TextAreaField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...textAreaProps
}: FieldProps<Input, Output> & Omit<ComponentProps<'textarea'>, 'name'>) {
  const { controlProps, frameProps } = useField({ control, name, label, hint });
  return (
    <FieldFrame {...frameProps}>
      <textarea
        className={styles.control}
        rows={3}
        {...textAreaProps}
        {...controlProps}
      />
    </FieldFrame>
  );
}
