import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ExplanationRow } from '../../../components/ExplanationRow';
import { StackHeader } from '../../../components/Header';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { PageHeading } from '../../../components/PageHeading';
import { ScrollScreen } from '../../../components/Screen';
import { showToast } from '../../../components/ToastHost';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { MfaEnrollmentFlow } from '../../auth/mfa/MfaEnrollmentFlow';

const REPLACEMENT_STEPS = [
  { name: 'confirm', icon: 'cellphone-key' },
  { name: 'add', icon: 'qrcode-scan' },
  { name: 'save', icon: 'key-outline' },
] as const;

export function MfaReplacementScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const start = useCallMutation('startMfaReplacement');
  const confirmation = useCallMutation('confirmMfaReplacement');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmCode(mfaCode: string) {
    return (await confirmation.mutateAsync({ mfaCode })).recoveryCodes;
  }

  function finishReplacement() {
    showToast({ title: t('account.replaceMfa.replaced') });
    navigation.goBack();
  }

  if (start.data) {
    return (
      <MfaEnrollmentFlow
        enrollment={start.data}
        confirmCode={confirmCode}
        onDone={finishReplacement}
      />
    );
  }
  return (
    <ScrollScreen
      header={<StackHeader title={t('account.replaceMfa.title')} />}
      footer={
        <Button
          label={t('auth.continue')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <PageHeading
        title={t('account.replaceMfa.heading')}
        message={t('account.replaceMfa.message')}
      />
      <Card gap={24}>
        {REPLACEMENT_STEPS.map(({ name, icon }) => (
          <ExplanationRow
            key={name}
            icon={icon}
            title={t(`account.replaceMfa.steps.${name}.title`)}
            text={t(`account.replaceMfa.steps.${name}.message`)}
          />
        ))}
      </Card>
      <MfaCodeSheet
        isOpen={isSheetOpen}
        title={t('account.replaceMfa.steps.confirm.title')}
        message={t('account.replaceMfa.codeMessage')}
        onSubmit={mfaCode => start.mutateAsync({ mfaCode })}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScrollScreen>
  );
}
