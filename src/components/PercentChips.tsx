import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../hooks/useIsCompactScreen';
import { ChoiceChip } from './ChoiceChip';
import { Row } from './Layout';

interface PercentChipsProps {
  /** 100 is labelled Max. */
  percentages: readonly number[];
  disabled: boolean;
  onSelect: (percentage: number) => void;
}

/** Fills an amount with a share of the available balance. */
export function PercentChips({
  percentages,
  disabled,
  onSelect,
}: PercentChipsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <Row gap={isCompact ? 4 : 8}>
      {percentages.map(percentage => (
        <ChoiceChip
          key={percentage}
          fill
          label={percentage === 100 ? t('common.max') : `${percentage}%`}
          disabled={disabled}
          onPress={() => onSelect(percentage)}
        />
      ))}
    </Row>
  );
}
