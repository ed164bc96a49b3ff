import { useTranslation } from 'react-i18next';
import {
  addAmounts,
  type DecimalString,
} from '../../../../domain/money/decimal';
import type { Asset } from '../../../../domain/reference/types';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { WithdrawalBlock } from './useWithdrawalBlock';

interface WithdrawalActionProps {
  asset: Asset;
  maxAmount: DecimalString;
  block: WithdrawalBlock | undefined;
  error: unknown;
  isLoading: boolean;
  onContinue: () => void;
}

/** The Continue button, or a notice in its place if a prerequisite is missing. */
export function WithdrawalAction({
  asset,
  maxAmount,
  block,
  error,
  isLoading,
  onContinue,
}: WithdrawalActionProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (block) {
    return <Notice {...block} />;
  }
  if (isOffline) {
    return (
      <Notice icon="wifi-off" message={t('transfers.withdrawal.offline')} />
    );
  }
  if (maxAmount === '0') {
    const requiredAmount = addAmounts(asset.minWithdraw, asset.withdrawFee);
    return (
      <Notice
        tone="neutral"
        message={t('transfers.withdrawal.balanceTooLow', {
          requiredAmount,
          symbol: asset.symbol,
        })}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('transfers.withdrawal.continue')}
        isLoading={isLoading}
        onPress={onContinue}
      />
    </>
  );
}
