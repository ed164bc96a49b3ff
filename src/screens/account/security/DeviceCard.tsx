import { useTranslation } from 'react-i18next';
import { SESSION_IDLE_TIMEOUT_MS } from '../../../../domain/auth/sessionPolicy';
import type { Session } from '../../../../domain/auth/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, InsetPanel } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconDisc } from '../../../components/IconDisc';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Column, Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

interface DeviceCardProps {
  session: Session;
  isCurrent: boolean;
}

export function DeviceCard({
  session: { id, deviceName, createdAt, expiresAt },
  isCurrent,
}: DeviceCardProps) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const revocation = useCallMutation('revokeSession');

  return (
    <Card>
      <Row gap={12}>
        <IconDisc name={isCurrent ? 'cellphone' : 'devices'} shape="square" />
        <Column fill>
          <AppText size={16} weight={600}>
            {deviceName}
          </AppText>
        </Column>
        {isCurrent ? (
          <StatusChip label={t('account.devices.current')} tone="success" />
        ) : (
          <Button
            compact
            variant="outline"
            label={t('account.signOut.action')}
            accessibilityLabel={t('account.devices.signOutDevice', {
              deviceName,
            })}
            isLoading={revocation.isPending}
            onPress={() => revocation.mutate({ sessionId: id })}
          />
        )}
      </Row>
      <InsetPanel>
        <KeyValueRow
          label={t('account.devices.signedInAt')}
          value={formatEventTime(createdAt)}
        />
        {!isCurrent && (
          <KeyValueRow
            label={t('account.devices.activeAt')}
            value={formatEventTime(expiresAt - SESSION_IDLE_TIMEOUT_MS)}
          />
        )}
      </InsetPanel>
      <ErrorNotice error={revocation.error} />
    </Card>
  );
}
