import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KycSubmission, ReviewState } from '../../../domain/kyc/types';
import { KRW } from '../../../domain/reference/types';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Column } from '../../components/Layout';
import { PageHeading } from '../../components/PageHeading';
import { ScrollScreen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { openTab } from '../../navigation/navigationRef';
import { ActiveAccountButton } from './ActiveAccountButton';
import { IdentityDetailsCard } from './IdentityDetailsCard';
import { RejectionReason } from './RejectionReason';
import { REVIEW_STATE_TONES, ReviewStateChip } from './ReviewStateChip';

const RESULT_ICONS: Record<ReviewState, IconName> = {
  pending: 'clock-outline',
  approved: 'check-bold',
  rejected: 'exclamation-thick',
};

interface IdentityResultProps {
  state: ReviewState;
  submission: KycSubmission | undefined;
  onResubmit: () => void;
}

export function IdentityResult({
  state,
  submission,
  onResubmit,
}: IdentityResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatEventTime } = useTimeFormat();
  const { data: user } = useCurrentUser();
  const isCompact = useIsCompactScreen();

  const footer = (
    <>
      {state === 'approved' && (
        <Button
          label={t('kyc.status.deposit')}
          onPress={() =>
            navigation.navigate('DepositInstructions', { symbol: KRW })
          }
        />
      )}
      {state === 'rejected' && (
        <ActiveAccountButton
          label={t('kyc.status.resubmit')}
          onPress={onResubmit}
        />
      )}
      <Button
        label={t('kyc.status.goToMarkets')}
        variant={state === 'pending' ? 'primary' : 'secondary'}
        onPress={() => openTab('Markets')}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t('kyc.title')} />}
      footer={footer}
    >
      <Column
        align="center"
        justify="center"
        gap={16}
        aria-live="polite"
        style={styles.summary}
      >
        <IconDisc
          name={RESULT_ICONS[state]}
          size={isCompact ? 64 : 104}
          tone={REVIEW_STATE_TONES[state]}
        />
        <PageHeading
          isCentered
          title={t(`kyc.status.${state}.heading`)}
          message={t(`kyc.status.${state}.message`)}
        />
      </Column>
      {submission && (
        <>
          <RejectionReason request={submission} />
          <IdentityDetailsCard
            details={submission}
            verifiedAccount={user?.bankAccount}
            accessory={<ReviewStateChip state={state} />}
          >
            <KeyValueRow
              label={t('kyc.status.submitted')}
              value={formatEventTime(submission.submittedAt)}
            />
          </IdentityDetailsCard>
        </>
      )}
      {state === 'rejected' && (
        <TextButton
          label={t('kyc.status.contactSupport')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Support')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, paddingVertical: 8 },
});
