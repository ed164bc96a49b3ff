import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ratePassword } from '../../../../domain/auth/passwordStrength';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { PasswordField, type PasswordValues } from './PasswordField';

const STRENGTH_BARS = {
  weak: { progress: 0.25, color: 'error' },
  fair: { progress: 0.6, color: 'warning' },
  strong: { progress: 1, color: 'success' },
} as const;

function StrengthBar({ password }: { password: string }) {
  const { t } = useTranslation();
  const strength = ratePassword(password);
  const bar = STRENGTH_BARS[strength];
  return (
    <Row gap={12} style={{ paddingHorizontal: 4, paddingTop: 6 }}>
      <Column fill>
        <ProgressBar label={t('auth.strength.label')} {...bar} />
      </Column>
      <AppText size={13} weight={600} color={bar.color}>
        {t(`auth.strength.${strength}`)}
      </AppText>
    </Row>
  );
}

/** A new password, its strength and its confirmation. */
export function NewPasswordFields({ label }: { label: string }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<PasswordValues>();
  const password = useWatch({ control, name: 'password' });
  return (
    <>
      <Column>
        <PasswordField
          name="password"
          label={label}
          hint={password === '' ? t('auth.strength.hint') : undefined}
          autoComplete="new-password"
          passwordRules="minlength: 10;"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('passwordConfirmation')}
        />
        {password !== '' && <StrengthBar password={password} />}
      </Column>
      <PasswordField
        name="passwordConfirmation"
        label={t('auth.signUp.confirmPassword')}
        autoComplete="new-password"
        returnKeyType="done"
      />
    </>
  );
}
