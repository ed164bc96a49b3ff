import { useTranslation } from 'react-i18next';
import { calculatePlanCostKrw } from '../../../domain/fees/planCost';
import { formatRate } from '../../../domain/format/amounts';
import type { FeePlan } from '../../../domain/reference/types';
import { AppText } from '../../components/AppText';
import { Card, InsetPanel } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { getLocalName, useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../theme/useTheme';
import type { CostPeriod } from './useCostPeriod';

function RateFigure({ label, value }: { label: string; value: string }) {
  return (
    <Column fill gap={2} accessible aria-label={`${label}, ${value}`}>
      <AppText size={12} color="textMuted">
        {label}
      </AppText>
      <AppText size={18} weight={700}>
        {value}
      </AppText>
    </Column>
  );
}

interface FeePlanCardProps {
  plan: FeePlan;
  period: CostPeriod;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function FeePlanCard({
  plan,
  period,
  isCurrent,
  isSelected,
  onSelect,
}: FeePlanCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const days = period.days.data ?? [];
  const hasRebate = plan.makerRebateRate !== '0';

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card style={isSelected && styles.selected}>
        <Column gap={2}>
          <Row gap={8} style={styles.titleRow}>
            <AppText size={18} weight={600}>
              {getLocalName(plan, language)}
            </AppText>
            {isCurrent && (
              <StatusChip tone="success" label={t('fees.currentPlan')} />
            )}
            <Column fill align="flex-end">
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'disabled'}
              />
            </Column>
          </Row>
          <AppText size={13} color="textMuted">
            {language === 'ko'
              ? plan.koreanRewardDescription
              : plan.rewardDescription}
          </AppText>
        </Column>
        <Row gap={8} align="flex-end">
          <RateFigure
            label={t('fees.maker')}
            value={formatRate(plan.makerRate)}
          />
          <RateFigure
            label={t('fees.taker')}
            value={formatRate(plan.takerRate)}
          />
          <RateFigure
            label={t('fees.rebate')}
            value={
              hasRebate ? formatRate(plan.makerRebateRate) : t('fees.noRebate')
            }
          />
        </Row>
        {days.length > 0 && (
          <InsetPanel>
            <Row wrap gap={4} justify="space-between">
              <AppText size={13} color="textMuted">
                {t('fees.periodCost')}
              </AppText>
              <AppText size={13} weight={600}>
                {t(
                  plan.id === period.heldPlanId
                    ? 'fees.cost'
                    : 'fees.hypotheticalCost',
                  {
                    amount: calculatePlanCostKrw(plan, days),
                  },
                )}
              </AppText>
            </Row>
          </InsetPanel>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titleRow: { minHeight: 26 },
  // The padding gives way to the wider border, so the content does not move.
  selected: { borderWidth: 2, padding: 15, borderColor: colors.text },
}));
