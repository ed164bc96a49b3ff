import type { TFunction } from 'i18next';
import {
  toRefusalError,
  type RefusalDetails,
} from '../../domain/core/RefusalError';

export function translateErrorCode(
  t: TFunction,
  code: string,
  details: RefusalDetails = {},
): string {
  return t(`errors.${code}`, {
    ...details,
    defaultValue: t('common.errors.invalid_request'),
  });
}

export function translateError(t: TFunction, error: unknown): string {
  const { code, details } = toRefusalError(error);
  return translateErrorCode(t, code, details);
}

/** Translates a react-hook-form error, whose message is an error code. */
export function translateFieldError(
  t: TFunction,
  fieldError: { message?: string } | undefined,
): string | undefined {
  return (
    fieldError && translateErrorCode(t, fieldError.message ?? 'invalid_request')
  );
}
