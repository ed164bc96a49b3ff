import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { ErrorNotice } from '../../components/ErrorNotice';
import { StackHeader } from '../../components/Header';
import { PageHeading } from '../../components/PageHeading';
import { ScrollScreen } from '../../components/Screen';
import { useCallMutation } from '../../hooks/useCallMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ConsentDetails } from './ConsentDetails';

/** Resumes a sign-up that created the Auth user but recorded no consent. */
export function ConsentScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const language = useLanguage();
  const registration = useCallMutation('registerUser');
  const [hasConsented, setHasConsented] = useState(false);

  const registerUser = () =>
    registration.mutate(
      { hasConsented: true, language },
      {
        onSuccess: () => navigation.replace('MfaSetup', { isNewAccount: true }),
      },
    );

  return (
    <ScrollScreen
      gap={24}
      header={<StackHeader title={t('auth.createAccount')} />}
      footer={
        <>
          <ErrorNotice error={registration.error} />
          <Checkbox
            label={t('auth.consent.agree')}
            isChecked={hasConsented}
            onChange={setHasConsented}
          />
          <Button
            label={t('auth.continue')}
            disabled={!hasConsented}
            isLoading={registration.isPending}
            onPress={registerUser}
          />
        </>
      }
    >
      <PageHeading
        title={t('auth.consent.title')}
        message={t('auth.consent.message')}
      />
      <ConsentDetails />
    </ScrollScreen>
  );
}
