import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { useStackNavigation } from '../../navigation/useStackNavigation';

export function AccountReadyScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label={t('auth.ready.verify')}
            onPress={() => navigation.replace('IdentityVerification')}
          />
          <Button
            label={t('auth.ready.later')}
            variant="secondary"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        icon="shield-check"
        tone="success"
        title={t('auth.ready.title')}
        message={t('auth.ready.message')}
      />
    </ScrollScreen>
  );
}
