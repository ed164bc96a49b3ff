import { useTranslation } from 'react-i18next';
import { formatRate } from '../../../domain/format/amounts';
import {
  subtractAmounts,
  type DecimalString,
} from '../../../domain/money/decimal';
import type { FeePlan } from '../../../domain/reference/types';
import { InsetPanel } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { KeyValueRow } from '../../components/KeyValueRow';
import { showToast } from '../../components/ToastHost';
import { useCallMutation } from '../../hooks/useCallMutation';
import { getLocalName, useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';

interface SwitchPlanSheetProps {
  isOpen: boolean;
  currentPlan: FeePlan;
  nextPlan: FeePlan;
  onClose: () => void;
}

const getNetMakerRate = (plan: FeePlan) =>
  subtractAmounts(plan.makerRate, plan.makerRebateRate);

export function SwitchPlanSheet({
  isOpen,
  currentPlan,
  nextPlan,
  onClose,
}: SwitchPlanSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const planSwitch = useCallMutation('switchFeePlan');
  const plan = getLocalName(nextPlan, useLanguage());

  const formatChange = (getRate: (plan: FeePlan) => DecimalString) =>
    `${formatRate(getRate(currentPlan))} → ${formatRate(getRate(nextPlan))}`;

  function closeSheet() {
    planSwitch.reset();
    onClose();
  }

  function showSuccess() {
    haptics.playFeedback('success');
    showToast({ title: t('fees.switched', { plan }) });
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('fees.confirm.title', { plan })}
      message={t('fees.confirm.message')}
      confirmLabel={t('fees.confirm.action')}
      isLoading={planSwitch.isPending}
      error={planSwitch.error}
      onConfirm={() =>
        planSwitch.mutate(
          { feePlanId: nextPlan.id },
          { onSuccess: showSuccess },
        )
      }
      onClose={closeSheet}
    >
      <InsetPanel>
        <KeyValueRow
          label={t('fees.netMaker')}
          value={formatChange(getNetMakerRate)}
        />
        <KeyValueRow
          label={t('fees.taker')}
          value={formatChange(({ takerRate }) => takerRate)}
        />
      </InsetPanel>
    </ConfirmSheet>
  );
}
