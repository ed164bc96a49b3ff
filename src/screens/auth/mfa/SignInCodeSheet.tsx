import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { EpochMs } from '../../../../domain/time/duration';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { useLeaveSignIn } from '../useLeaveSignIn';
import { useOpenSession } from '../useOpenSession';

interface SignInCodeSheetProps {
  isOpen: boolean;
  lockedUntil?: EpochMs;
  onClose: () => void;
}

export function SignInCodeSheet(props: SignInCodeSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const leaveSignIn = useLeaveSignIn();

  async function submitCode(code: string) {
    await openSession(code);
    props.onClose();
    leaveSignIn();
  }

  function openRecovery() {
    props.onClose();
    navigation.navigate('MfaRecovery');
  }

  return (
    <MfaCodeSheet
      {...props}
      title={t('auth.signIn.codeTitle')}
      onSubmit={submitCode}
      alternativeAction={{
        label: t('auth.signIn.useRecoveryCode'),
        onPress: openRecovery,
      }}
    />
  );
}
