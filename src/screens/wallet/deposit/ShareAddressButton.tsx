import { useTranslation } from 'react-i18next';
import { NETWORK_NAMES } from '../../../../domain/reference/networkNames';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../hooks/useServices';
import { getMemoKind } from '../destination/memoKind';
import type { CoinInstructionsProps } from './CoinInstructions';

export function ShareAddressButton({
  asset,
  destination: { address, memo },
}: CoinInstructionsProps) {
  const { t } = useTranslation();
  const { share } = useServices();

  async function shareAddress() {
    const lines = [
      `${asset.symbol} (${NETWORK_NAMES[asset.network]})`,
      address,
    ];
    if (memo !== undefined) {
      lines.push(`${t(`transfers.${getMemoKind(asset)}.label`)}: ${memo}`);
    }
    if ((await share.shareText(lines.join('\n'))) === 'failed') {
      showToast({ tone: 'error', title: t('wallet.shareFailed') });
    }
  }

  return (
    <IconButton
      icon="share-variant-outline"
      iconSize={22}
      label={t('transfers.deposit.share')}
      onPress={shareAddress}
    />
  );
}
