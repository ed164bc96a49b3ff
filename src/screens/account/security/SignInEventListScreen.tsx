import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { querySignInEvents } from '../../../../domain/auth/queries';
import type { SignInEvent, SignInResult } from '../../../../domain/auth/types';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Header';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Column, Divider, Row } from '../../../components/Layout';
import { LoadableList } from '../../../components/LoadableList';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import type { Tone } from '../../../components/tones';
import { usePagedQuery } from '../../../hooks/usePagedData';
import { useUserId } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

const RESULT_ICONS: Record<SignInResult, { icon: IconName; tone: Tone }> = {
  signed_in: { icon: 'login', tone: 'success' },
  wrong_code: { icon: 'close', tone: 'warning' },
  locked: { icon: 'lock-clock', tone: 'error' },
  recovery_code_used: { icon: 'key-outline', tone: 'info' },
};

function SignInEventRow({ event }: { event: SignInEvent }) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const { icon, tone } = RESULT_ICONS[event.result];
  return (
    <Row accessible gap={12} style={styles.row}>
      <IconDisc name={icon} tone={tone} />
      <Column fill gap={2}>
        <AppText size={16} weight={600}>
          {t(`account.history.results.${event.result}`)}
        </AppText>
        <AppText
          size={13}
          color="textMuted"
        >{`${formatEventTime(event.createdAt)} · ${event.deviceName}`}</AppText>
      </Column>
    </Row>
  );
}

function SignInEventList({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = usePagedQuery(querySignInEvents(userId));
  return (
    <LoadableList
      loadable={events}
      renderItem={({ item }) => <SignInEventRow event={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        events.data?.length ? (
          <Notice tone="neutral" message={t('account.history.intro')} />
        ) : null
      }
      emptyState={
        <EmptyState
          icon="history"
          title={t('account.history.emptyTitle')}
          message={t('account.history.emptyMessage')}
          action={{
            label: t('account.devices.title'),
            onPress: () => navigation.navigate('DeviceList'),
          }}
        />
      }
    />
  );
}

export function SignInEventListScreen() {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <Screen header={<StackHeader title={t('account.history.title')} />}>
      {userId !== undefined && <SignInEventList userId={userId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
