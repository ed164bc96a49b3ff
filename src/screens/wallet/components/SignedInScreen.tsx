import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/auth/types';
import { StackHeader } from '../../../components/Header';
import { RequireSignIn } from '../../../components/RequireSignIn';
import { Screen } from '../../../components/Screen';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

export interface PrivateScreenProps {
  title: string;
  /** Renders the whole screen, with its own header and footer. */
  children: (user: User) => ReactNode;
}

/** Replaces a private screen until there is a signed-in user. */
export function SignedInScreen({ title, children }: PrivateScreenProps) {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  if (user) {
    return children(user);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <RequireSignIn icon="wallet-outline" message={t('wallet.signInMessage')}>
        {() => null}
      </RequireSignIn>
    </Screen>
  );
}
