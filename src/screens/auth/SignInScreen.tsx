import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CoinMark } from '../../components/CoinMark';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Column, Row } from '../../components/Layout';
import { TextButton } from '../../components/TextButton';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { openTab } from '../../navigation/navigationRef';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { SignInCodeSheet } from './mfa/SignInCodeSheet';
import { SupportLink } from './SupportLink';
import { useSignIn } from './useSignIn';

function BrandHeading() {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const Container = isCompact ? Row : Column;
  return (
    <>
      <Container align="center" gap={12}>
        <CoinMark size={isCompact ? 36 : 72} />
        <AppText role="heading" size={32} weight={700}>
          {t('auth.appName')}
        </AppText>
      </Container>
      {!isCompact && (
        <AppText size={16} color="textMuted">
          {t('auth.signIn.tagline')}
        </AppText>
      )}
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    form,
    request,
    submitForm,
    openPasswordReset,
    codePrompt,
    closeCodePrompt,
  } = useSignIn();

  return (
    <FormProvider {...form}>
      <AuthLayout
        heading={<BrandHeading />}
        primaryAction={
          <>
            <ErrorNotice error={request.error} />
            <Button
              label={t('common.signIn')}
              isLoading={request.isPending}
              onPress={submitForm}
            />
          </>
        }
        secondaryAction={
          <Button
            label={t('auth.createAccount')}
            variant="secondary"
            onPress={() => navigation.navigate('SignUp')}
          />
        }
        links={
          <>
            <TextButton
              label={t('auth.browseMarkets')}
              trailingIcon="chevron-right"
              onPress={() => openTab('Markets')}
            />
            <SupportLink />
          </>
        }
      >
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <Column gap={4} style={styles.passwordGroup}>
          <PasswordField
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          <Row justify="flex-end">
            <TextButton
              label={t('auth.signIn.forgotPassword')}
              onPress={openPasswordReset}
            />
          </Row>
        </Column>
      </AuthLayout>
      <SignInCodeSheet
        isOpen={codePrompt !== undefined}
        lockedUntil={codePrompt?.lockedUntil}
        onClose={closeCodePrompt}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already spaces it from the button below.
  passwordGroup: { marginBottom: -8 },
});
