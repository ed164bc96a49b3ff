import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StackHeader } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { PAGE_MARGIN } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { FORM_STEPS, type FormStep } from './steps';

interface StepHeaderProps {
  step: FormStep;
  /** Without it, and on the first step, going back leaves the screen. */
  onOpenStep?: (step: FormStep) => void;
}

export function StepHeader({ step, onOpenStep }: StepHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = FORM_STEPS.indexOf(step);
  const previousStep = FORM_STEPS[stepIndex - 1];
  const openPreviousStep =
    previousStep && onOpenStep ? () => onOpenStep(previousStep) : undefined;
  useAndroidBack(useIsFocused() ? openPreviousStep : undefined);

  return (
    <>
      <StackHeader
        title={t('kyc.title')}
        onBack={openPreviousStep}
        actions={
          <AppText color="textMuted" style={styles.counter}>
            {t('kyc.stepCounter', {
              stepNumber: stepIndex + 1,
              stepCount: FORM_STEPS.length,
            })}
          </AppText>
        }
      />
      <Row gap={4} style={styles.segments}>
        {FORM_STEPS.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counter: { paddingRight: 10 },
  segments: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 20 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
}));
