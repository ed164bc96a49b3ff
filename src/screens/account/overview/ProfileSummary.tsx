import { useTranslation } from 'react-i18next';
import type { KycState, User } from '../../../../domain/auth/types';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import type { Tone } from '../../../components/tones';
import { radius } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';

const TONE_BY_KYC_STATE: Record<KycState, Tone> = {
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
};

export function ProfileSummary({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={12} style={styles.summary}>
      <Column aria-hidden align="center" justify="center" style={styles.avatar}>
        <AppText size={24} weight={700} color="onAccent">
          {user.email.charAt(0).toUpperCase()}
        </AppText>
      </Column>
      <Column fill gap={4}>
        <AppText
          size={18}
          weight={600}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {user.email}
        </AppText>
        <Row wrap gap={4}>
          <StatusChip
            label={t(`account.kycStates.${user.kycState}`)}
            tone={TONE_BY_KYC_STATE[user.kycState]}
          />
          {user.mfaEnabled && (
            <StatusChip label={t('account.mfaOn')} tone="success" />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { paddingBottom: 4 },
  avatar: {
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
