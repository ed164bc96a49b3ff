import { ChevronDown } from 'lucide-react';
import type { FieldValues } from 'react-hook-form';
import type { Choice } from '../../hooks/useUrlChoice';
import { FieldFrame } from './FieldFrame';
import styles from './fields.module.css';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<
  Input extends FieldValues,
  Output,
> extends FieldProps<Input, Output> {
  choices: readonly Choice[];
}

export function SelectField<Input extends FieldValues, Output>({
  choices,
  ...fieldProps
}: ChoiceFieldProps<Input, Output>) {
  const { controlProps, frameProps } = useField(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <div className={styles.select}>
        <select className={styles.control} {...controlProps}>
          <option value="" hidden>
            Choose…
          </option>
          {choices.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
        <ChevronDown size={16} />
      </div>
    </FieldFrame>
  );
}

export function RadioField<Input extends FieldValues, Output>({
  choices,
  ...fieldProps
}: ChoiceFieldProps<Input, Output>) {
  const { controlProps, frameProps } = useField(fieldProps);
  const { name, value, onChange, ...groupProps } = controlProps;
  return (
    <FieldFrame {...frameProps}>
      <div
        className={styles.options}
        role="radiogroup"
        aria-label={frameProps.label}
        tabIndex={-1}
        {...groupProps}
      >
        {choices.map(choice => (
          <label key={choice.value}>
            <input
              type="radio"
              name={name}
              checked={choice.value === value}
              onChange={() => onChange(choice.value)}
            />
            {choice.label}
          </label>
        ))}
      </div>
    </FieldFrame>
  );
}
