import { useTranslation } from 'react-i18next';
import { findPlanSaving } from '../../../domain/fees/planCost';
import type { FeePlan } from '../../../domain/reference/types';
import { AppText } from '../../components/AppText';
import { getLocalName, useLanguage } from '../../hooks/useLanguage';
import type { CostPeriod } from './useCostPeriod';

interface SavingHeadlineProps {
  plans: readonly FeePlan[];
  period: CostPeriod;
}

export function SavingHeadline({ plans, period }: SavingHeadlineProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const saving = findPlanSaving(plans, period.days.data ?? []);
  const isRealised = saving?.plan.id === period.heldPlanId;

  return (
    <AppText role="heading" size={24} weight={700}>
      {saving
        ? t(isRealised ? 'fees.headline.saved' : 'fees.headline.wouldSave', {
            plan: getLocalName(saving.plan, language),
            amount: saving.savingKrw,
          })
        : t('fees.headline.choose')}
    </AppText>
  );
}
