import type { ColorName } from '../theme/theme';
import type { IconName } from './Icon';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONES: Record<
  Tone,
  { color: ColorName; tint: ColorName; icon: IconName }
> = {
  neutral: { color: 'textMuted', tint: 'surface', icon: 'information-outline' },
  info: { color: 'info', tint: 'infoTint', icon: 'information-outline' },
  success: {
    color: 'success',
    tint: 'successTint',
    icon: 'check-circle-outline',
  },
  warning: { color: 'warning', tint: 'warningTint', icon: 'alert-outline' },
  error: { color: 'error', tint: 'errorTint', icon: 'alert-circle-outline' },
};
