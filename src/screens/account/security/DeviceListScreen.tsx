import { useTranslation } from 'react-i18next';
import { queryUserSessions } from '../../../../domain/auth/queries';
import type { Session } from '../../../../domain/auth/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { StackHeader } from '../../../components/Header';
import { LoadableContent } from '../../../components/LoadableContent';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { CardsSkeleton } from '../../../components/Skeleton';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { useUserQuery } from '../../../hooks/useLiveData';
import { useSession } from '../../../hooks/useSession';
import { DeviceCard } from './DeviceCard';

function DeviceList({ sessions }: { sessions: Session[] }) {
  const { t } = useTranslation();
  const revocation = useCallMutation('revokeOtherSessions');
  const currentId = useSession(session =>
    session.status === 'signedIn' ? session.sessionId : undefined,
  );
  const currentSession = sessions.find(({ id }) => id === currentId);
  const otherSessions = sessions
    .filter(({ id }) => id !== currentId)
    .sort((a, b) => b.createdAt - a.createdAt);

  return (
    <>
      <AppText color="textMuted">{t('account.devices.intro')}</AppText>
      {currentSession && <DeviceCard session={currentSession} isCurrent />}
      {otherSessions.map(session => (
        <DeviceCard key={session.id} session={session} isCurrent={false} />
      ))}
      <ErrorNotice error={revocation.error} />
      {otherSessions.length > 0 ? (
        <Button
          label={t('account.devices.signOutOthers')}
          variant="secondary"
          isLoading={revocation.isPending}
          onPress={() => revocation.mutate({})}
        />
      ) : (
        <Notice tone="success" message={t('account.devices.noOthers')} />
      )}
    </>
  );
}

export function DeviceListScreen() {
  const { t } = useTranslation();
  const userSessions = useUserQuery(queryUserSessions);
  return (
    <ScrollScreen
      gap={12}
      header={<StackHeader title={t('account.devices.title')} />}
      onRefresh={userSessions.reload}
    >
      <LoadableContent loadable={userSessions} skeleton={<CardsSkeleton />}>
        {sessions => <DeviceList sessions={sessions} />}
      </LoadableContent>
    </ScrollScreen>
  );
}
