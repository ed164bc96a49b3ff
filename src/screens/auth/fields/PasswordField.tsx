import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import type { TextFieldProps } from '../../../components/TextField';

export interface PasswordValues {
  password: string;
  passwordConfirmation: string;
}

/** A password field of the enclosing `FormProvider`. */
export function PasswordField(
  fieldProps: TextFieldProps & { name: keyof PasswordValues },
) {
  const { t } = useTranslation();
  const { control } = useFormContext<PasswordValues>();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      control={control}
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          iconSize={20}
          color="textMuted"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
