import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { ScrollScreen } from '../../components/Screen';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { IconHeading } from './IconHeading';

export function AccountReadyScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const doneIcon = <Icon name="check-circle" color="success" />;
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
      <Column fill justify="center" gap={32}>
        <IconHeading
          icon="party-popper"
          title={t('auth.ready.title')}
          message={t('auth.ready.message')}
        />
        <MenuGroup>
          <MenuRow
            icon="account-outline"
            title={t('auth.ready.accountStep')}
            trailing={doneIcon}
          />
          <MenuRow
            icon="shield-check-outline"
            title={t('auth.ready.mfaStep')}
            trailing={doneIcon}
          />
          <MenuRow
            icon="card-account-details-outline"
            title={t('account.identity.title')}
            subtitle={t('auth.ready.identityHint')}
            trailing={<Icon name="circle-outline" color="disabled" />}
          />
        </MenuGroup>
      </Column>
    </ScrollScreen>
  );
}
