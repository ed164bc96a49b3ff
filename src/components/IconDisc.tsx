import type { ColorName } from '../theme/theme';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { TONES, type Tone } from './tones';

interface IconDiscProps {
  name: IconName;
  size?: number;
  /** Gives the defaults of `color` and `background`. */
  tone?: Tone;
  color?: ColorName;
  background?: ColorName;
  shape?: 'circle' | 'square';
}

export function IconDisc({
  name,
  size = 40,
  tone,
  color = tone ? TONES[tone].color : 'text',
  background = TONES[tone ?? 'neutral'].tint,
  shape = 'circle',
}: IconDiscProps) {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? radius.pill : radius.control,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </Column>
  );
}
