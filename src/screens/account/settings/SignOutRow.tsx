import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { MenuRow } from '../../../components/Menu';
import { useStores } from '../../../hooks/useStores';

export function SignOutRow() {
  const { t } = useTranslation();
  const { session } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="logout"
        title={t('account.signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.confirm')}
        onConfirm={() => session.signOut('requested')}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
