import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { MenuRow } from '../../../components/Menu';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { useServices } from '../../../hooks/useServices';

export function FreezeRow({ isFrozen }: { isFrozen: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const freeze = useCallMutation('freezeAccount');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function finishFreeze() {
    haptics.playFeedback('success');
    setIsSheetOpen(false);
  }

  return (
    <>
      {isFrozen ? (
        <MenuRow
          icon="snowflake"
          title={t('account.freeze.frozen')}
          subtitle={t('account.freeze.frozenSubtitle')}
          onPress={() => navigation.navigate('Support')}
        />
      ) : (
        <MenuRow
          isDestructive
          icon="snowflake"
          title={t('account.freeze.title')}
          subtitle={t('account.freeze.subtitle')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('account.freeze.confirmTitle')}
        message={t('account.freeze.message')}
        confirmLabel={t('account.freeze.confirm')}
        confirmVariant="danger"
        isLoading={freeze.isPending}
        error={freeze.error}
        onConfirm={() => freeze.mutate({}, { onSuccess: finishFreeze })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
