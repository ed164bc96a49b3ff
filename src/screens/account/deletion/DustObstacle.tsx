import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RemainingBalance } from '../../../../domain/account/types';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { Notice } from '../../../components/Notice';
import { useIdempotentMutation } from '../../../hooks/useCallMutation';
import { BalancePanel, ObstacleCard } from './ObstacleCard';

interface DustObstacleProps {
  dustBalances: RemainingBalance[];
  onForfeited: () => void;
}

export function DustObstacle({ dustBalances, onForfeited }: DustObstacleProps) {
  const { t } = useTranslation();
  const forfeiture = useIdempotentMutation('forfeitDust');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function forfeitDust(mfaCode: string) {
    const balances = dustBalances.map(({ symbol, amount }) => ({
      symbol,
      amount,
    }));
    await forfeiture.mutateAsync({ balances, mfaCode });
    setIsSheetOpen(false);
    onForfeited();
  }

  return (
    <>
      <ObstacleCard
        icon="broom"
        message={t('account.deletion.dust')}
        balances={dustBalances}
        action={{
          label: t('account.deletion.forfeit'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <MfaCodeSheet
        isOpen={isSheetOpen}
        title={t('account.deletion.forfeit')}
        onSubmit={forfeitDust}
        onClose={() => setIsSheetOpen(false)}
      >
        <Notice message={t('account.deletion.forfeitWarning')} />
        <BalancePanel balances={dustBalances} />
      </MfaCodeSheet>
    </>
  );
}
