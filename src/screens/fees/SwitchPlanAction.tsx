import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeePlan } from '../../../domain/reference/types';
import type { EpochMs } from '../../../domain/time/duration';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getLocalName, useLanguage } from '../../hooks/useLanguage';
import { SwitchPlanSheet } from './SwitchPlanSheet';

interface SwitchPlanActionProps {
  currentPlan: FeePlan;
  selectedPlan: FeePlan;
  cooldownEnd: EpochMs | undefined;
}

export function SwitchPlanAction({
  currentPlan,
  selectedPlan,
  cooldownEnd,
}: SwitchPlanActionProps) {
  const { t } = useTranslation();
  const plan = getLocalName(selectedPlan, useLanguage());
  const [isConfirming, setIsConfirming] = useState(false);
  const isOtherPlan = selectedPlan.id !== currentPlan.id;

  return (
    <>
      {cooldownEnd !== undefined && (
        <Notice
          icon="clock-outline"
          message={t('fees.errors.fee_plan_cooldown', { retryAt: cooldownEnd })}
        />
      )}
      {(isOtherPlan || cooldownEnd === undefined) && (
        <Button
          label={
            isOtherPlan
              ? t('fees.switchTo', { plan })
              : t('fees.selectOtherPlan')
          }
          disabled={!isOtherPlan || cooldownEnd !== undefined}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <SwitchPlanSheet
        isOpen={isConfirming}
        currentPlan={currentPlan}
        nextPlan={selectedPlan}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
