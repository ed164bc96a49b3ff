import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { queryInbox } from '../../../domain/notifications/queries';
import type { InboxNotification } from '../../../domain/notifications/types';
import { MINUTE_MS } from '../../../domain/time/duration';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Column, Row } from '../../components/Layout';
import { LoadableList } from '../../components/LoadableList';
import { TextButton } from '../../components/TextButton';
import { useCallMutation } from '../../hooks/useCallMutation';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedData';
import { useReloadOnChange } from '../../hooks/useReloadOnChange';
import { openTab } from '../../navigation/navigationRef';
import { size } from '../../theme/tokens';
import { InboxRow } from './InboxRow';
import { openEventScreen } from './openEventScreen';
import { PermissionNotice } from './PermissionNotice';
import { useUnreadInbox } from './useUnreadInbox';

export function InboxList({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const inbox = usePagedQuery(queryInbox(userId));
  const unreadRows = useUnreadInbox();
  const hasUnread = Boolean(unreadRows?.length);
  useReloadOnChange(inbox, unreadRows);
  const markRead = useCallMutation('markInboxItemRead');
  const markAllRead = useCallMutation('markInboxRead');

  const getGroup = ({ occurredAt }: InboxNotification) =>
    isSameDay(occurredAt, now) ? 'today' : 'earlier';

  function openRow({ id, event, isRead }: InboxNotification) {
    if (!isRead) {
      markRead.mutate({ notificationId: id });
    }
    openEventScreen(event);
  }

  function renderRow(row: InboxNotification, previousRow?: InboxNotification) {
    const startsGroup = !previousRow || getGroup(previousRow) !== getGroup(row);
    return (
      <>
        {startsGroup && (
          <Row justify="space-between" style={styles.groupHeading}>
            <AppText role="heading" size={13} weight={600} color="textMuted">
              {t(`notifications.${getGroup(row)}`)}
            </AppText>
            {!previousRow && hasUnread && (
              <TextButton
                label={t('notifications.markAllRead')}
                disabled={markAllRead.isPending}
                onPress={() => markAllRead.mutate({})}
              />
            )}
          </Row>
        )}
        <InboxRow notification={row} onPress={() => openRow(row)} />
      </>
    );
  }

  return (
    <LoadableList
      loadable={inbox}
      ListHeaderComponent={
        <Column gap={8}>
          <PermissionNotice />
          <ErrorNotice error={markAllRead.error} />
        </Column>
      }
      renderItem={({ item, index }) => renderRow(item, inbox.data?.[index - 1])}
      emptyState={
        <EmptyState
          icon="bell-outline"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
          action={{
            label: t('notifications.empty.action'),
            onPress: () => openTab('Markets'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  groupHeading: { minHeight: size.touchTarget },
});
