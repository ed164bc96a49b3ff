import { useId } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { describeSchemaMessage } from '../../errors/describeError';

export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  /** Shown below the control while it has no error. */
  hint?: string;
}

/** Returns the props of a form control and of the `FieldFrame` around it. */
export function useField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const controlId = useId();
  const messageId = useId();
  const { error, invalid } = fieldState;
  return {
    controlProps: {
      ...field,
      value: field.value ?? '',
      id: controlId,
      'aria-invalid': invalid,
      'aria-describedby': messageId,
    },
    frameProps: {
      label,
      controlId,
      messageId,
      message: error ? describeSchemaMessage(error.message) : hint,
      hasError: invalid,
    },
  };
}
