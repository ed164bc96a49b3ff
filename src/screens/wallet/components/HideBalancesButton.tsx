import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { HIDE_BALANCES_SETTING } from '../hooks/useAmountMask';

export function HideBalancesButton() {
  const { t } = useTranslation();
  const [isHidden, setIsHidden] = useDeviceSetting(HIDE_BALANCES_SETTING);
  return (
    <IconButton
      icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(isHidden ? 'wallet.showBalances' : 'wallet.hideBalances')}
      onPress={() => setIsHidden(!isHidden)}
    />
  );
}
