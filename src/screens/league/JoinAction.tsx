import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeagueSeason } from '../../../domain/league/types';
import { Button } from '../../components/Button';
import type { LabelledAction } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsSignedOut } from '../../hooks/useSession';
import { JoinForm } from './JoinForm';

interface JoinActionProps {
  season: LeagueSeason;
  /** The signed-in user is known to have no entry. */
  isJoinable: boolean;
}

/** The join button, or the step that the user has to take first. */
export function JoinAction({ season, isJoinable }: JoinActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedOut = useIsSignedOut();
  const user = useCurrentUser().data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function findNextStep(): LabelledAction | undefined {
    if (isSignedOut) {
      return {
        label: t('league.signInToJoin'),
        onPress: () => navigation.navigate('SignIn'),
      };
    }
    if (!user || !isJoinable) {
      return undefined;
    }
    if (user.kycState !== 'approved') {
      return {
        label: t(
          user.kycState === 'pending'
            ? 'league.verificationPending'
            : 'league.verifyToJoin',
        ),
        onPress: () => navigation.navigate('IdentityVerification'),
      };
    }
    return { label: t('league.join'), onPress: () => setIsSheetOpen(true) };
  }

  const nextStep = findNextStep();
  return (
    <>
      {nextStep && <Button variant="accent" {...nextStep} />}
      <Sheet
        hasOwnBody
        isOpen={isSheetOpen}
        title={t('league.joinForm.title', { number: season.number })}
        onClose={closeSheet}
      >
        <JoinForm seasonId={season.id} onJoined={closeSheet} />
      </Sheet>
    </>
  );
}
