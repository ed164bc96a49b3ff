import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/Header';
import { IconDisc } from '../../components/IconDisc';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { PageHeading } from '../../components/PageHeading';
import { ScrollScreen } from '../../components/Screen';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { ActiveAccountButton } from './ActiveAccountButton';

export function IdentityIntro({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <ScrollScreen
      header={<StackHeader title={t('kyc.title')} />}
      footer={
        <ActiveAccountButton label={t('kyc.intro.start')} onPress={onStart} />
      }
    >
      {!isCompact && (
        <IconDisc
          name="shield-account"
          size={72}
          color="onAccent"
          background="accent"
        />
      )}
      <PageHeading
        title={t('kyc.intro.heading')}
        message={t('kyc.intro.message')}
      />
      <MenuGroup>
        <MenuRow
          icon="text-box-edit-outline"
          title={t('kyc.intro.details')}
          subtitle={t('kyc.intro.detailsHint')}
        />
        <MenuRow
          icon="card-account-details-outline"
          title={t('kyc.id_photo.name')}
          subtitle={t('kyc.intro.idHint')}
        />
        <MenuRow
          icon="face-recognition"
          title={t('kyc.selfie.name')}
          subtitle={t('kyc.intro.selfieHint')}
        />
      </MenuGroup>
      <Notice
        tone="success"
        icon="lock-outline"
        message={t('kyc.intro.privacy')}
      />
    </ScrollScreen>
  );
}
