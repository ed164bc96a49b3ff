import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { User } from '../../domain/auth/types';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useIsSignedOut } from '../hooks/useSession';
import { PAGE_MARGIN } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { LoadableContent } from './LoadableContent';
import { CardsSkeleton } from './Skeleton';

interface RequireSignInProps {
  icon: IconName;
  /** Says what a visitor gets by signing in. */
  message: string;
  children: (user: User) => ReactNode;
}

/** Keeps the page margins, whether or not its parent already has them. */
function PageSkeleton() {
  const width = useWindowDimensions().width - 2 * PAGE_MARGIN;
  return (
    <Column style={{ width, alignSelf: 'center' }}>
      <CardsSkeleton />
    </Column>
  );
}

/** Shows private content to a signed-in user, and Sign in to a visitor. */
export function RequireSignIn({ icon, message, children }: RequireSignInProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedOut = useIsSignedOut();
  const user = useCurrentUser();

  if (isSignedOut) {
    return (
      <EmptyState
        icon={icon}
        title={t('common.signInTitle')}
        message={message}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  return (
    <LoadableContent loadable={user} skeleton={<PageSkeleton />}>
      {children}
    </LoadableContent>
  );
}
