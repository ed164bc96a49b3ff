import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the user leaves a screen that holds typed input. */
export function UnsavedInputGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setLeaveAction(data.action));
  return (
    <ConfirmSheet
      isOpen={leaveAction !== undefined}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      confirmVariant="danger"
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
      onClose={() => setLeaveAction(undefined)}
    />
  );
}
