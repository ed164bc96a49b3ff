import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { IconDisc } from '../../../components/IconDisc';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { useBiometricLock } from '../../../hooks/useSession';
import { useBiometryKind } from './useBiometryKind';

export function ProtectionSummary({ user }: { user: User }) {
  const { t } = useTranslation();
  const biometricLock = useBiometricLock();
  const hasBiometry = useBiometryKind() !== 'none';
  const protections = [
    user.mfaEnabled,
    user.kycState === 'approved',
    ...(hasBiometry ? [biometricLock.isEnabled] : []),
  ];
  const enabledCount = protections.filter(Boolean).length;
  const totalCount = protections.length;
  const isComplete = enabledCount === totalCount;
  const color = isComplete ? 'success' : 'accent';
  const progressText = t('account.security.progress', {
    enabledCount,
    totalCount,
  });

  return (
    <HeroCard>
      <Column gap={16}>
        <Row gap={12}>
          <IconDisc
            name={isComplete ? 'shield-check' : 'shield-half-full'}
            size={48}
            color="onAccent"
            background={color}
          />
          <Column fill gap={2}>
            <AppText size={18} weight={700}>
              {t(
                isComplete
                  ? 'account.security.summaryComplete'
                  : 'account.security.summaryIncomplete',
              )}
            </AppText>
            <AppText size={13} color="textMuted">
              {progressText}
            </AppText>
          </Column>
        </Row>
        <ProgressBar
          label={progressText}
          progress={enabledCount / totalCount}
          color={color}
        />
      </Column>
    </HeroCard>
  );
}
