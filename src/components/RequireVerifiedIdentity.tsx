import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { RequireSignIn } from './RequireSignIn';

const PROMPT_APPEARANCES = {
  none: { icon: 'card-account-details-outline' },
  pending: { icon: 'clock-outline' },
  rejected: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

/** As `RequireSignIn`, and leads an unverified user to verification. */
export function RequireVerifiedIdentity({
  children,
  ...signInProps
}: ComponentProps<typeof RequireSignIn>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RequireSignIn {...signInProps}>
      {user =>
        user.kycState === 'approved' ? (
          children(user)
        ) : (
          <EmptyState
            {...PROMPT_APPEARANCES[user.kycState]}
            title={t(`kyc.prompt.${user.kycState}.title`)}
            message={t(`kyc.prompt.${user.kycState}.message`)}
            action={{
              label: t(`kyc.prompt.${user.kycState}.action`),
              onPress: () => navigation.navigate('IdentityVerification'),
            }}
          />
        )
      }
    </RequireSignIn>
  );
}
