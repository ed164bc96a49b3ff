import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MfaEnrollment } from '../../../../domain/auth/types';
import { splitIntoGroups } from '../../../../domain/format/splitIntoGroups';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CopyableField } from '../../../components/CopyableField';
import { StackHeader } from '../../../components/Header';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { Notice } from '../../../components/Notice';
import { PageHeading } from '../../../components/PageHeading';
import { QrTile } from '../../../components/QrTile';
import { ScrollScreen } from '../../../components/Screen';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useServices } from '../../../hooks/useServices';

interface AuthenticatorStepProps {
  enrollment: MfaEnrollment;
  onSubmitCode: (code: string) => Promise<unknown>;
}

export function AuthenticatorStep({
  enrollment: { secret, uri },
  onSubmitCode,
}: AuthenticatorStepProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const isCompact = useIsCompactScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isAppMissing, setIsAppMissing] = useState(false);

  async function openAuthenticator() {
    setIsAppMissing((await links.openUrl(uri)) === 'unsupported');
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('auth.setup.header')} />}
      footer={
        <>
          {isAppMissing && <Notice message={t('auth.setup.noApp')} />}
          <Button
            label={t('auth.setup.openApp')}
            icon="open-in-new"
            variant="secondary"
            onPress={openAuthenticator}
          />
          <Button
            label={t('auth.setup.enterCode')}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
    >
      <PageHeading
        title={t('auth.setup.title')}
        message={t('auth.setup.message')}
      />
      <Card>
        <QrTile
          value={uri}
          label={t('auth.setup.qrLabel')}
          size={isCompact ? 128 : 184}
        />
        <CopyableField
          label={t('auth.setup.key')}
          value={secret}
          displayValue={splitIntoGroups(secret).join(' ')}
        />
      </Card>
      <MfaCodeSheet
        isOpen={isSheetOpen}
        title={t('auth.setup.codeTitle')}
        message={t('auth.setup.codeMessage')}
        onSubmit={onSubmitCode}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScrollScreen>
  );
}
