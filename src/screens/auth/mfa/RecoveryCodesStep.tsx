import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { StackHeader } from '../../../components/Header';
import { PageHeading } from '../../../components/PageHeading';
import { ScrollScreen } from '../../../components/Screen';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { RecoveryCodesCard } from './RecoveryCodesCard';

interface RecoveryCodesStepProps {
  recoveryCodes: string[];
  onDone: () => void;
}

/** The codes are shown once, so every way out asks whether they are saved. */
export function RecoveryCodesStep({
  recoveryCodes,
  onDone,
}: RecoveryCodesStepProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);
  const finishStep = () => (isSaved ? onDone() : setHasTriedToLeave(true));

  useAndroidBack(finishStep);
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t('auth.recoveryCodes.header')}
          onBack={finishStep}
        />
      }
      footer={
        <>
          <Checkbox
            label={t('auth.recoveryCodes.saved')}
            isChecked={isSaved}
            onChange={setIsSaved}
            error={
              hasTriedToLeave && !isSaved
                ? t('auth.recoveryCodes.notSaved')
                : undefined
            }
          />
          <Button label={t('common.done')} onPress={finishStep} />
        </>
      }
    >
      <PageHeading
        title={t('auth.recoveryCodes.title')}
        message={t('auth.recoveryCodes.message')}
      />
      <RecoveryCodesCard recoveryCodes={recoveryCodes} />
    </ScrollScreen>
  );
}
