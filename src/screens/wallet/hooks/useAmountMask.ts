import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import type { DeviceSetting } from '../../../stores/deviceSettingsStore';
import { getChangeColor, type ColorName } from '../../../theme/theme';

export const HIDE_BALANCES_SETTING: DeviceSetting<boolean> = {
  key: 'hideBalances',
  defaultValue: false,
};

interface AmountMask {
  maskAmount(text: string): string;
  getChangeColor(change: string | undefined): ColorName;
}

const VISIBLE_AMOUNTS: AmountMask = {
  maskAmount: text => text,
  getChangeColor,
};

/** Neither the length nor the colour may reveal the amount. */
const HIDDEN_AMOUNTS: AmountMask = {
  maskAmount: () => '•••••',
  getChangeColor: () => 'textMuted',
};

/** Every amount that reveals what the user holds goes through this mask. */
export function useAmountMask(): AmountMask {
  const [isHidden] = useDeviceSetting(HIDE_BALANCES_SETTING);
  return isHidden ? HIDDEN_AMOUNTS : VISIBLE_AMOUNTS;
}
