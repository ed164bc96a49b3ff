import { useTranslation } from 'react-i18next';
import { groupAddress } from '../../../../domain/addresses/formatAddress';
import { NETWORK_NAMES } from '../../../../domain/reference/networkNames';
import type { Asset } from '../../../../domain/reference/types';
import type { CoinDestination } from '../../../../domain/transfers/types';
import { Card } from '../../../components/Card';
import { CopyableField } from '../../../components/CopyableField';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QrTile } from '../../../components/QrTile';
import { StatusChip } from '../../../components/StatusChip';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { getMemoKind } from '../destination/memoKind';
import { IncomingDeposits } from './IncomingDeposits';

export interface CoinInstructionsProps {
  asset: Asset;
  destination: CoinDestination;
}

export function CoinInstructions({
  asset,
  destination: { address, memo },
}: CoinInstructionsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const memoKind = getMemoKind(asset);
  const network = NETWORK_NAMES[asset.network];
  const networkWarning = t('transfers.deposit.networkWarning', {
    symbol: asset.symbol,
    network,
  });
  const confirmationRule = t('transfers.deposit.confirmationRule', {
    count: asset.requiredConfirmations,
  });
  return (
    <Column gap={12}>
      <Card>
        <Column align="center" gap={8}>
          <QrTile
            value={address}
            label={t('transfers.deposit.qrCode')}
            size={isCompact ? 128 : undefined}
          />
          <StatusChip label={network} />
        </Column>
        <CopyableField
          label={t('transfers.destination.address')}
          value={address}
          displayValue={groupAddress(address)}
        />
        {memo !== undefined && (
          <CopyableField
            label={t(`transfers.${memoKind}.label`)}
            value={memo}
          />
        )}
      </Card>
      {memo !== undefined && (
        <Notice message={t(`transfers.${memoKind}.depositWarning`)} />
      )}
      <IncomingDeposits symbol={asset.symbol} />
      <Notice
        tone={memo === undefined ? 'warning' : 'neutral'}
        message={`${networkWarning} ${confirmationRule}`}
      />
    </Column>
  );
}
