import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toRefusalError } from '../../../domain/core/RefusalError';

/** Shows a refusal beside the field that it names. False if it names none. */
export function showFieldRefusal<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): boolean {
  const { code, details } = toRefusalError(error);
  const fieldName = String(details.field);
  if (!(fieldName in form.getValues())) {
    return false;
  }
  form.setError(fieldName as FieldPath<Values>, { message: code });
  return true;
}
