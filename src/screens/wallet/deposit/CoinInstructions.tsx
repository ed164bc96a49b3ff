import { useTranslation } from 'react-i18next';
import { groupAddress } from '../../../../domain/addresses/formatAddress';
import { NETWORK_NAMES } from '../../../../domain/reference/networkNames';
import type { Asset } from '../../../../domain/reference/types';
import type { CoinDestination } from '../../../../domain/transfers/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CopyableField } from '../../../components/CopyableField';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QrTile } from '../../../components/QrTile';
import { StatusChip } from '../../../components/StatusChip';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { getMemoKind } from '../destination/memoKind';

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
        <AppText size={13} color="textMuted" align="center">
          {t('transfers.deposit.confirmationRule', {
            count: asset.requiredConfirmations,
          })}
        </AppText>
      </Card>
      <Notice
        title={
          memo === undefined
            ? undefined
            : t(`transfers.${memoKind}.depositWarning`)
        }
        message={networkWarning}
      />
    </Column>
  );
}
