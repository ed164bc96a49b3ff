import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import type { TextFieldProps } from '../../../components/TextField';

/** The `email` field of the enclosing `FormProvider`. */
export function EmailField(fieldProps: Partial<TextFieldProps>) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ email: string }>();
  return (
    <FormTextField
      control={control}
      name="email"
      label={t('auth.email')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
